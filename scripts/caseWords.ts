import { z } from 'zod';

import { listOf } from '@/utils/text';

const STEM_LENGTH = 4;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];
const stemsOf = (text: string) =>
  wordsOf(text).flatMap((word) =>
    word.length < STEM_LENGTH ? [] : word.slice(0, STEM_LENGTH)
  );

/**
 * An id from `labels`, spelt as its id or its label in any case and spacing, or the person's own
 * words. Words that only resemble an id are refused, since no rule would read them.
 */
export const idOrOwnWords = (labels: Record<string, string>) =>
  z
    .string()
    .min(1)
    .transform((given, context) => {
      const known = Object.entries(labels);
      const exact = known.find((names) =>
        names.some((name) => wordsOf(name).join('') === wordsOf(given).join(''))
      );
      const near = known
        .filter(([id]) => stemsOf(id).some((stem) => stemsOf(given).includes(stem)))
        .map(([id]) => `"${id}"`);
      if (!exact && near.length > 0) {
        context.addIssue({
          code: 'custom',
          input: given,
          message: `did you mean ${listOf(near, 'or')}?`,
        });
      }
      return exact?.[0] ?? given;
    });
