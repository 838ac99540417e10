import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { buildCatalogue } from '@/services/catalogue/build';

import type { Settings } from '../app';
import { createLocalApp } from '../local/app';

const servers: Server[] = [];
const folders: string[] = [];

afterAll(() => {
  servers.forEach((server) => server.close().closeAllConnections());
  folders.forEach((folder) => fs.rmSync(folder, { recursive: true }));
});

export function tempFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'backend-test-'));
  folders.push(folder);
  return folder;
}

export async function listen(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export const startLocal = (settings: Partial<Settings> = {}) =>
  listen(createLocalApp({ dataDir: tempFolder(), ...settings }));

/** Sends a string as it is, and anything else as JSON. */
export async function post(
  url: string,
  body: unknown = {},
  token?: string,
  signal?: AbortSignal
) {
  const response = await fetch(url, {
    method: 'POST',
    signal,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const { status, headers } = response;
  return { status, headers, body: JSON.parse(await response.text()) };
}

export async function signIn(url: string, account?: string) {
  const { body } = await post(`${url}/local/id-token`, { account });
  return (await post(`${url}/auth/google`, body)).body;
}

export const rankRequest = () => ({
  pains: [{ regionCode: 'lower-back', side: 'left', painType: 'dull', intensity: 5 }],
  level: 2,
  exerciseIds: buildCatalogue()
    .exercises.filter((it) => it.level === 2 && it.regionCodes.includes('lower-back'))
    .slice(0, 60)
    .map(({ id }) => id),
});

/** What an OpenAI-style server sends when the model's words are `answer` as JSON. */
export const completion = (answer: unknown) =>
  JSON.stringify({ choices: [{ message: { content: JSON.stringify(answer) } }] });
