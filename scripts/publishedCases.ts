import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { patternIdSchema } from '@/types/pattern';

import { assessCase } from './assessCases';

const FOLDER = path.join(__dirname, '../test/published');
const SERIOUS = ['emergency', 'today', 'this-week'] as const;
const ORDINARY = ['routine', 'self-care'] as const;

const retoldSchema = z.looseObject({
  name: z.string().min(1),
  source: z.string().min(1),
  pains: z.array(z.looseObject({})).min(1),
});
const triageSchema = retoldSchema.extend({ expected: z.enum([...SERIOUS, ...ORDINARY]) });
const patternSchema = retoldSchema.extend({ pattern: patternIdSchema });

const read = <T>(kind: string, schema: z.ZodType<T>) =>
  readdirSync(FOLDER)
    .filter((file) => file.startsWith(kind))
    .flatMap((file) =>
      z.array(schema).parse(JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8')))
    );

function tally<T extends { name: string }>(cases: T[], isRight: (one: T) => boolean) {
  const misses = cases.filter((one) => !isRight(one)).map(({ name }) => name);
  return { right: cases.length - misses.length, of: cases.length, misses };
}

export function scoreTriage() {
  const cases = read('triage', triageSchema).map((given) => {
    const { urgency, blocked } = assessCase(given, given.source);
    const serious = SERIOUS.some((level) => level === given.expected);
    return { ...given, urgency, blocked, serious };
  });
  return {
    'emergencies sent for help the same day': tally(
      cases.filter(({ expected }) => expected === 'emergency'),
      ({ urgency }) => urgency === 'emergency' || urgency === 'today'
    ),
    'serious cases blocked': tally(
      cases.filter(({ serious }) => serious),
      ({ blocked }) => blocked
    ),
    'ordinary cases left open': tally(
      cases.filter(({ serious }) => !serious),
      ({ blocked }) => !blocked
    ),
  };
}

export function scorePatterns() {
  const cases = read('patterns', patternSchema).map((given) => {
    const placeWith = (pains: unknown[]) =>
      assessCase({ ...given, pains }, given.source).patterns[0]?.indexOf(given.pattern);
    const sheets = given.pains.map((pain) => ({ ...pain, followUps: undefined }));
    return { ...given, alone: placeWith(sheets) ?? -1, asked: placeWith(given.pains) };
  });
  return {
    'first from the sheet alone': tally(cases, ({ alone }) => alone === 0),
    'among three from the sheet alone': tally(cases, ({ alone }) => alone >= 0),
    'first with the follow-ups': tally(cases, ({ asked }) => asked === 0),
  };
}
