import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { buildCatalogue } from '@/services/catalogue/build';

import { completion, listen, post, rankRequest, signIn, tempFolder } from './support';

const [exercise] = buildCatalogue().exercises;
const root = path.join(__dirname, '../..');
const folder = tempFolder();
const PRODUCTION = {
  HOST: '127.0.0.1',
  SESSION_SECRET: 'a-secret-of-at-least-32-characters',
  GOOGLE_CLIENT_ID: 'our-client',
};
const PRIVACY_URL = 'https://example.org/privacy';
const children = [];

function run(name, settings = {}) {
  const env = {
    PORT: '0',
    DATA_DIR: folder,
    NODE_PATH: path.join(root, 'node_modules'),
    ...settings,
  };
  const child = spawn(process.execPath, [path.join(folder, `${name}.js`)], { env });
  children.push(child);
  return child;
}

async function addressOf(child) {
  const [line] = await once(child.stdout, 'data');
  return `http://127.0.0.1:${String(line).match(/(\d+)\n/)[1]}`;
}

async function refusalOf(child) {
  const [message, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect(code).toBe(1);
  return message;
}

function publish(changes) {
  const file = path.join(tempFolder(), 'catalogue.json');
  fs.writeFileSync(file, JSON.stringify({ ...buildCatalogue(), ...changes }));
  return file;
}

beforeAll(() => {
  execFileSync(process.execPath, [path.join(root, 'scripts/build-server.js'), folder]);
});
afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));

test('production holds no local sign-in, and lets the page reach Google', async () => {
  const source = (name) => fs.readFileSync(path.join(folder, `${name}.js`), 'utf8');
  expect(/local-issuer/.test(source('local'))).toBe(true);
  expect(/local-issuer|local\/id-token/.test(source('production'))).toBe(false);

  const url = await addressOf(run('production', { ...PRODUCTION, PRIVACY_URL }));
  expect((await post(`${url}/local/id-token`)).status).toBe(404);
  const config = await fetch(`${url}/config`);
  expect(await config.json()).toEqual({
    mode: 'production',
    googleClientId: 'our-client',
    privacyUrl: PRIVACY_URL,
  });
  expect(config.headers.get('content-security-policy')).toContain('accounts.google.com');
  expect(config.headers.has('strict-transport-security')).toBe(true);
});

test('production names every setting that is missing or wrong', async () => {
  const message = await refusalOf(
    run('production', { SESSION_SECRET: 'hunter2', PORT: 'x' })
  );
  expect(message).toMatch(/PORT.*SESSION_SECRET.*GOOGLE_CLIENT_ID/s);
  expect(message).not.toContain('hunter2');
});

test('a busy port is an error that says what to do', async () => {
  const { port } = new URL(await listen(() => {}));
  expect(await refusalOf(run('local', { PORT: port }))).toContain(
    `Port ${port} is in use. Stop what is using it, or set PORT.`
  );
});

test('a published catalogue is served, and a cut-off one stops the start', async () => {
  const CATALOGUE_FILE = path.join(folder, 'catalogue.json');
  const published = JSON.stringify({ ...buildCatalogue(), version: '900-0123abcd' });
  fs.writeFileSync(CATALOGUE_FILE, `\uFEFF${published}`);
  const url = await addressOf(run('local', { CATALOGUE_FILE }));
  expect((await (await fetch(`${url}/catalogue`)).json()).version).toBe('900-0123abcd');

  fs.writeFileSync(CATALOGUE_FILE, published.slice(0, 1000));
  expect(await refusalOf(run('local', { CATALOGUE_FILE }))).toContain(
    'CATALOGUE_FILE is not a catalogue'
  );
});

test.each([
  ['It has no exercises', []],
  [`The id ${exercise.id} is repeated`, [exercise, exercise]],
  ['There is no demo "lost"', [{ ...exercise, videoId: 'lost' }]],
])('a catalogue is refused: %s', async (fault, exercises) => {
  const CATALOGUE_FILE = publish({ exercises });
  expect(await refusalOf(run('local', { CATALOGUE_FILE }))).toContain(fault);
});

test('it does not start with a DATA_DIR that cannot be written', async () => {
  const DATA_DIR = path.join(folder, 'local.js', 'data');
  expect(await refusalOf(run('production', { ...PRODUCTION, DATA_DIR }))).toContain(
    'DATA_DIR cannot be written'
  );
});

test('one command renders every clip, and counts them off', async () => {
  const { videoId } = exercise;
  const DATA_DIR = tempFolder();
  const CATALOGUE_FILE = publish({
    exercises: [exercise],
    demos: { [videoId]: buildCatalogue().demos[videoId] },
  });
  expect(await text(run('clips', { DATA_DIR, CATALOGUE_FILE }).stdout)).toContain(
    `1/1 ${videoId}\nEvery clip is in`
  );
  expect(fs.readdirSync(path.join(DATA_DIR, 'videos'))).toEqual([
    expect.stringMatching(/\.mp4$/),
  ]);
});

test('the bundle renders and streams a video, unless videos are off', async () => {
  const route = `/video/${buildCatalogue().exercises[0].videoId}`;
  const url = await addressOf(run('local'));
  const stream = (await (await fetch(url + route)).json()).url;
  const clip = await fetch(url + stream, { headers: { Range: 'bytes=4-7' } });
  expect([clip.status, await clip.text()]).toEqual([206, 'ftyp']);

  const off = await addressOf(run('local', { VIDEOS: 'off' }));
  expect((await fetch(off + route)).status).toBe(503);
});

test('a request under way is answered before the server stops', async () => {
  const request = rankRequest();
  const exerciseIds = request.exerciseIds.slice(0, 6);
  const MODEL_URL = await listen((_request, response) => {
    server.kill('SIGTERM');
    setTimeout(() => response.end(completion({ exerciseIds })), 200);
  });
  const server = run('local', { MODEL_URL });
  const exit = once(server, 'exit');
  const url = await addressOf(server);
  const { body } = await post(
    `${url}/programme/rank`,
    request,
    (
      await signIn(url)
    ).token
  );
  expect(body).toEqual({ exerciseIds, source: 'model' });
  expect(await exit).toEqual([0, null]);
});
