import os from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import type { Settings } from './app';
import { readPublishedCatalogue } from './catalogue/published';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

/** The variables that both servers read. */
export const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  DATA_DIR: z.string().default(() => path.join(os.homedir(), '.pain-exercise-therapy')),
  CATALOGUE_FILE: z.string().optional(),
  FILMED_DIR: z.string().optional(),
  VIDEOS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  RATE_LIMIT: wholeNumber(1, 1e9).optional(),
  TRUSTED_PROXIES: wholeNumber(0, 10).optional(),
});

/** Names every missing or wrong variable at once, and never shows a value. */
export function readEnvironment<T>(schema: z.ZodType<T>): T {
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      (issue) => `  ${String(issue.path[0])} ${issue.message}`
    );
    throw new Error(['Check these settings:', ...faults].join('\n'));
  }
  return parsed.data;
}

export const settingsFrom = (env: z.infer<typeof environmentSchema>): Settings => ({
  dataDir: path.resolve(env.DATA_DIR),
  // This runs from dist/server, beside dist/web.
  webDir: path.join(__dirname, '../web'),
  catalogue: env.CATALOGUE_FILE ? readPublishedCatalogue(env.CATALOGUE_FILE) : undefined,
  model: env.MODEL_URL
    ? { url: env.MODEL_URL, name: env.MODEL_NAME, apiKey: env.MODEL_API_KEY }
    : undefined,
  filmedDir: env.FILMED_DIR,
  videoAvailable: () => env.VIDEOS === 'on',
  rateLimit: env.RATE_LIMIT,
  trustedProxies: env.TRUSTED_PROXIES,
});
