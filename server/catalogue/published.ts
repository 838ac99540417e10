import fs from 'node:fs';

import { z } from 'zod';

import { catalogueSchema } from '@/types/catalogue';

const publishedSchema = catalogueSchema.superRefine((catalogue, context) => {
  const refuse = (message: string, ...path: PropertyKey[]) =>
    context.addIssue({ code: 'custom', message, path });

  for (const list of ['descriptors', 'exercises', 'chains'] as const) {
    const ids = catalogue[list].map(({ id }) => id);
    const repeat = ids.findIndex((id, index) => ids.indexOf(id) < index);
    if (ids.length === 0) {
      refuse(`It has no ${list}`, list);
    } else if (repeat >= 0) {
      refuse(`The id ${ids[repeat]} is repeated`, list, repeat);
    }
  }
  catalogue.exercises.forEach(({ videoId }, index) => {
    if (!Object.hasOwn(catalogue.demos, videoId)) {
      refuse(`There is no demo "${videoId}"`, 'exercises', index);
    }
  });
});

/** Reads a file that the content team has published, and refuses one that apps cannot use. */
export function readPublishedCatalogue(file: string) {
  try {
    // The decoder drops a byte-order mark.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(file));
    return publishedSchema.parse(JSON.parse(text));
  } catch (error) {
    const fault =
      error instanceof z.ZodError
        ? z.prettifyError({ issues: error.issues.slice(0, 3) })
        : String(error);
    throw new Error(`CATALOGUE_FILE is not a catalogue.\n${fault}`);
  }
}
