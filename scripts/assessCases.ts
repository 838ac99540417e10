import { z } from 'zod';

import { REGION_LINKS } from '@/config/catalogue/links';
import { QUESTIONS } from '@/config/health/questions';
import { assess } from '@/services/health/assess';
import { isPersonSign, signLists, signsIn } from '@/services/health/signLists';
import { descriptorId } from '@/services/pain/descriptors';
import { detectLinks } from '@/services/pain/links';
import { sidesOf } from '@/services/pain/places';
import {
  RED_FLAG_IDS,
  answersSchema,
  painFeedbackSchema,
  signIdSchema,
  type Answers,
  type SignId,
  type SignedPain,
} from '@/types/health';
import { MAX_PAINS, painRegionSchema, painSchema } from '@/types/pain';
import type { SignItem } from '@/types/question';
import { keysOf, unique } from '@/utils/collections';
import { listOf } from '@/utils/text';

const casePainSchema = z
  .strictObject({
    ...painSchema.shape,
    triggers: painSchema.shape.triggers.default([]),
    signs: z.array(signIdSchema).default([]),
    descriptorId: painRegionSchema.shape.descriptorId.optional(),
  })
  .superRefine(({ regionCode, side }, context) => {
    const sides = sidesOf(regionCode);
    if (!sides.includes(side)) {
      const message = `"${regionCode}" takes only ${listOf(sides, 'or')}`;
      context.addIssue({ code: 'custom', path: ['side'], input: side, message });
    }
  });

// Other keys are the author's own notes, unless they look like a slip for one of ours.
const SLIP = /^(answers?|pains?|feedbacks?|signs?|age)$/i;

const caseSchema = z
  .looseObject({
    answers: answersSchema.strict().default({}),
    pains: z.array(casePainSchema).max(MAX_PAINS).default([]),
    feedback: z.array(painFeedbackSchema).default([]),
  })
  .superRefine((given, context) => {
    const keys = Object.keys(given).filter(
      (key) => SLIP.test(key) && !['answers', 'pains', 'feedback'].includes(key)
    );
    if (keys.length > 0) {
      context.addIssue({ code: 'unrecognized_keys', keys });
    }
  });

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

/** A yes to a follow-up can only have been reached through a yes to its red flag. */
function withParentAnswers(answers: Answers): Answers {
  const parents = RED_FLAG_IDS.filter((flag) =>
    keysOf(answers).some((id) => answers[id] && QUESTIONS[id].followUp?.of === flag)
  );
  return { ...answers, ...Object.fromEntries(parents.map((flag) => [flag, true])) };
}

/** The signs ticked on each way down to `sign`, itself included. */
const pathsTo = (sign: SignId, items: readonly SignItem[]): SignId[][] =>
  items.flatMap((item) =>
    item.sign === sign
      ? [[sign]]
      : pathsTo(sign, item.followUps).map((path) =>
          item.sign ? [item.sign, ...path] : path
        )
  );

/** Keeps the signs that the app would show, with any parent that had to be ticked to reach them. */
export function asInTheApp(pains: readonly SignedPain[], answers: Answers) {
  const shown = pains.map((pain) =>
    signLists(pain, answers).flatMap(({ items }) => items)
  );
  const notAsked = new Set<SignId>();
  const counted = pains.map((pain, index) => {
    const signs = pain.signs.flatMap((sign) => {
      const own = shown[index] ?? [];
      // What is about the person may have been asked with any pain of the entry.
      const items =
        isPersonSign(sign) && !signsIn(own).includes(sign) ? shown.flat() : own;
      const [path, ...otherPaths] = pathsTo(sign, items);
      if (!path) {
        notAsked.add(sign);
        return [];
      }
      return path.filter((step) => otherPaths.every((other) => other.includes(step)));
    });
    return { ...pain, signs: unique(signs) };
  });
  return { pains: counted, notAsked: [...notAsked] };
}

/** Throws an error that names the first thing wrong with the case. */
export function assessCase(given: unknown, label = 'Case') {
  const parsed = caseSchema.safeParse(given, { reportInput: true });
  if (!parsed.success) {
    throw new Error(`${label}: ${parsed.error.issues.slice(0, 1).map(describe)}`);
  }
  const { name, feedback } = parsed.data;
  const answers = withParentAnswers(parsed.data.answers);
  const { pains, notAsked } = asInTheApp(parsed.data.pains, answers);
  const { urgency, blocked, measures } = assess({ answers, pains, feedback });
  return {
    name,
    descriptorIds: pains.map(descriptorId),
    links: detectLinks(pains, REGION_LINKS).map(({ fromRegion, toRegion, reason }) => ({
      fromRegion,
      toRegion,
      reason,
    })),
    urgency,
    blocked,
    measures: measures.map(({ findings, ...measure }) => ({
      ...measure,
      rules: findings.map(({ code }) => code),
    })),
    notAsked,
  };
}

/** One result for one case, and an array of results for an array of cases. */
export const assessCases = (file: unknown) =>
  Array.isArray(file)
    ? file.map((given, index) => assessCase(given, `Case ${index + 1}`))
    : assessCase(file);
