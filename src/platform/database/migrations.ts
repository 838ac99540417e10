import { DIARY_TABLES } from './tables/diary';
import { PAIN_TABLES } from './tables/pain';
import { PAIN_FACT_TABLES } from './tables/painFacts';
import { PATTERN_TABLES } from './tables/patternEntries';
import { PLAN_TABLES } from './tables/plan';
import { PREVENTION_TABLES } from './tables/prevention';
import { PROGRAMME_TABLES } from './tables/programme';
import { PROGRAMME_UPGRADE } from './tables/programmeUpgrade';
import { TREND_INDEXES } from './tables/trendIndexes';
import { USER_TABLES } from './tables/user';
import type { Migrations } from './types';

export const ACCOUNT_MIGRATIONS: Migrations = [
  [
    ...USER_TABLES,
    ...PAIN_TABLES,
    ...PROGRAMME_TABLES,
    ...PREVENTION_TABLES,
    ...TREND_INDEXES,
  ],
  [
    ...PAIN_FACT_TABLES,
    ...PROGRAMME_UPGRADE,
    ...DIARY_TABLES,
    ...PATTERN_TABLES,
    ...PLAN_TABLES,
  ],
];
