import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import type { Settings } from './app';
import { readPublishedCatalogue } from './catalogue/published';
import { clipFolder } from './video/clips';

const address = z.url({
  protocol: /^https?$/,
  error: 'must be an http or https address',
});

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
  PRIVACY_URL: address.optional(),
  MODEL_URL: address.optional(),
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

/** Only a real write shows a read-only mount or a full disk. */
function writable(dataDir: string) {
  const probe = path.join(clipFolder(dataDir), `${process.pid}.part`);
  try {
    fs.mkdirSync(clipFolder(dataDir), { recursive: true, mode: 0o700 });
    fs.writeFileSync(probe, 'probe');
    fs.rmSync(probe, { force: true });
    return dataDir;
  } catch (error) {
    throw new Error(`DATA_DIR cannot be written. ${String(error)}`);
  }
}

export const settingsFrom = (env: z.infer<typeof environmentSchema>): Settings => ({
  dataDir: writable(path.resolve(env.DATA_DIR)),
  // This runs from dist/server, beside dist/web.
  webDir: path.join(__dirname, '../web'),
  catalogue: env.CATALOGUE_FILE ? readPublishedCatalogue(env.CATALOGUE_FILE) : undefined,
  model: env.MODEL_URL
    ? { url: env.MODEL_URL, name: env.MODEL_NAME, apiKey: env.MODEL_API_KEY }
    : undefined,
  privacyUrl: env.PRIVACY_URL,
  filmedDir: env.FILMED_DIR,
  videoAvailable: () => env.VIDEOS === 'on',
  rateLimit: env.RATE_LIMIT,
  trustedProxies: env.TRUSTED_PROXIES,
});
