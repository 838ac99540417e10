import fs from 'node:fs';

import { z } from 'zod';

import { catalogueSchema } from '@/types/catalogue';

/** Reads a file that the content team has published, and refuses one that apps would. */
export function readPublishedCatalogue(file: string) {
  try {
    return catalogueSchema.parse(JSON.parse(fs.readFileSync(file, 'utf8')));
  } catch (error) {
    const fault =
      error instanceof z.ZodError
        ? z.prettifyError({ issues: error.issues.slice(0, 3) })
        : String(error);
    throw new Error(`CATALOGUE_FILE is not a catalogue.\n${fault}`);
  }
}
