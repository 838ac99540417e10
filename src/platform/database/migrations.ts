import { PAIN_TABLES } from './tables/pain';
import { PAIN_FACT_TABLES } from './tables/painFacts';
import { PATTERN_TABLES } from './tables/patternEntries';
import { PREVENTION_TABLES } from './tables/prevention';
import { PROGRAMME_TABLES } from './tables/programme';
import { PROGRAMME_UPGRADE } from './tables/programmeUpgrade';
import { USER_TABLES } from './tables/user';
import { TREND_INDEXES } from './trend';
import type { Migrations } from './types';

export const ACCOUNT_MIGRATIONS: Migrations = [
  [
    ...USER_TABLES,
    ...PAIN_TABLES,
    ...PROGRAMME_TABLES,
    ...PREVENTION_TABLES,
    ...TREND_INDEXES,
  ],
  [...PAIN_FACT_TABLES, ...PROGRAMME_UPGRADE, ...PATTERN_TABLES],
];
