import { z } from 'zod';

import { EASERS } from '@/config/painWords';
import { TRIGGERS } from '@/config/triggers';
import { overlaps, sidesOf } from '@/services/pain/places';
import { answerIdSchema, answersSchema, painFeedbackSchema } from '@/types/health';
import { MAX_PAINS, painRegionSchema, painSchema } from '@/types/pain';
import { patternFactsSchema } from '@/types/pattern';
import { signIdSchema } from '@/types/sign';
import { listOf } from '@/utils/text';

import { eventsSchema } from './caseEvents';
import { idOrOwnWords } from './caseWords';

const casePainSchema = z
  .strictObject({
    ...painSchema.shape,
    ...patternFactsSchema.shape,
    triggers: z.array(idOrOwnWords(TRIGGERS)).default([]),
    easedBy: z.array(idOrOwnWords(EASERS)).optional(),
    signs: z.array(signIdSchema).default([]),
    newSigns: z.array(signIdSchema).optional(),
    descriptorId: painRegionSchema.shape.descriptorId.optional(),
  })
  .superRefine(({ regionCode, side, signs, newSigns = [] }, context) => {
    const sides = sidesOf(regionCode);
    if (!sides.includes(side)) {
      const message = `"${regionCode}" takes only ${listOf(sides, 'or')}`;
      context.addIssue({ code: 'custom', path: ['side'], input: side, message });
    }
    for (const input of newSigns.filter((sign) => !signs.includes(sign))) {
      context.addIssue({
        code: 'custom',
        path: ['newSigns'],
        input,
        message: 'list it in "signs" too',
      });
    }
  });

const CASE_KEYS = {
  answers: answersSchema.strict().default({}),
  pains: z
    .array(casePainSchema)
    .max(MAX_PAINS)
    .refine(
      (all) =>
        all.every((pain, index) => all.findIndex((one) => overlaps(one, pain)) === index),
      'two of them share a place'
    )
    .default([]),
  feedback: z.array(painFeedbackSchema).default([]),
  words: z.string().optional(),
  events: eventsSchema(casePainSchema),
};

const bare = (key: string) =>
  key
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/s$/, '');
const OUR_KEYS = new Set(
  [
    ...Object.keys({
      ...CASE_KEYS,
      ...casePainSchema.shape,
      ...painFeedbackSchema.shape,
    }),
    ...answerIdSchema.options,
    ...signIdSchema.options,
  ]
    .filter((key) => key !== 'note')
    .map(bare)
);

/** The first key, at any depth, that only makes sense as part of a case. */
const ourKeyIn = (value: unknown): string | undefined =>
  typeof value === 'object' && value !== null
    ? Object.entries(value)
        .map(([key, inner]) => (OUR_KEYS.has(bare(key)) ? key : ourKeyIn(inner)))
        .find(Boolean)
    : undefined;

/** Other keys are the author's own notes, unless they hold something that would go unread. */
function strayKeyFault(key: string, value: unknown) {
  if (key in CASE_KEYS || key.startsWith('expect')) {
    return undefined;
  }
  if (answerIdSchema.safeParse(key).success) {
    return `"${key}" belongs inside "answers"`;
  }
  if (OUR_KEYS.has(bare(key))) {
    return `unknown id "${key}"`;
  }
  const inner = ourKeyIn(value);
  return inner && `unknown id "${key}", so the "${inner}" inside it would not be read`;
}

const caseSchema = z.looseObject(CASE_KEYS).superRefine((given, context) => {
  for (const [key, value] of Object.entries(given)) {
    const fault = strayKeyFault(key, value);
    if (fault) {
      const message = `${fault}. A file holds one case or an array of them, each with ${listOf(
        Object.keys(CASE_KEYS),
        'or'
      )}`;
      context.addIssue({ code: 'custom', input: given, message });
    }
  }
});

export type Case = z.infer<typeof caseSchema>;
export type CaseEvent = Case['events'][number];

function describe(issue: z.core.$ZodIssue) {
  const path = z.core.toDotPath(issue.path) || 'the case';
  if (issue.code === 'unrecognized_keys') {
    return `${path}: unknown id ${listOf(issue.keys.map((key) => `"${key}"`))}`;
  }
  if (issue.input === undefined) {
    return `${path} is missing`;
  }
  const given =
    typeof issue.input === 'object' ? '' : ` is ${JSON.stringify(issue.input)}`;
  return issue.code === 'invalid_value' && issue.values.length > 8
    ? `${path}: unknown id ${JSON.stringify(issue.input)}`
    : `${path}${given}: ${issue.message}`;
}

/** Throws an error that names the first thing wrong with the case. */
export function parseCase(given: unknown, label: string) {
  const parsed = caseSchema.safeParse(given, { reportInput: true });
  if (!parsed.success) {
    throw new Error(`${label}: ${parsed.error.issues.slice(0, 1).map(describe)}`);
  }
  return parsed.data;
}
