import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import threads from 'node:worker_threads';

import express from 'express';

import { STANDING } from '@/config/catalogue/demos/base';

import { listen, tempFolder } from '../../__tests__/support';
import { sendError } from '../../http/errors';
import { createVideoRouter } from '../router';

const quick = (knee) => ({ ...STANDING, poses: [{ knee, hold: 0 }] });
const many = (length) =>
  Object.fromEntries(Array.from({ length }, (_, i) => [`v${i}`, quick(i)]));
const soon = (worker) => setImmediate(worker.finish);

async function start(options = {}) {
  const cacheDir = path.join(tempFolder(), '.hidden', 'videos');
  const router = createVideoRouter({ demos: { bend: quick(20) }, cacheDir, ...options });
  const app = express().use(router).use(sendError);
  const base = await listen((request, response) => {
    app(request, response);
    app.emit('asked', response);
  });
  const streamOf = async (id) =>
    base + (await (await fetch(`${base}/video/${id}`)).json()).url;
  /** Opens a clip, and returns once the server has the request. */
  async function watch(id) {
    const viewer = new AbortController();
    const asked = once(app, 'asked');
    const clip = fetch(`${base}/video/${id}/clip.mp4`, viewer).then(
      (it) => it.text(),
      () => 'left'
    );
    const [response] = await asked;
    const leave = () => Promise.all([once(response, 'close'), viewer.abort()]);
    return { clip, leave };
  }
  return { base, cacheDir, streamOf, watch };
}

/** Workers that finish only when told to, for tests of the queue. */
function heldWorkers(onStart) {
  const { EventEmitter } = require('node:events');
  const workers = [];
  jest.spyOn(threads, 'Worker').mockImplementation((_file, { workerData }) => {
    const { knee } = workerData.poses[0];
    const worker = Object.assign(new EventEmitter(), {
      knee,
      terminate: async () => {},
      finish: () => worker.emit('message', Buffer.from(`clip ${knee}`)),
    });
    workers.push(worker);
    onStart?.(worker);
    return worker;
  });
  return workers;
}

afterEach(() => jest.restoreAllMocks());

test('a clip is rendered once for many viewers, as H.264 that can be read in ranges', async () => {
  const { Worker } = threads;
  const started = jest
    .spyOn(threads, 'Worker')
    .mockImplementation((...args) => new Worker(...args));
  const { streamOf, cacheDir } = await start();
  const url = await streamOf('bend');
  const [first] = await Promise.all([fetch(url), fetch(url), fetch(url)]);
  const clip = Buffer.from(await first.arrayBuffer());
  expect(first.headers.get('content-type')).toBe('video/mp4');
  expect(first.headers.get('cache-control')).toBe('no-store');
  expect(first.headers.get('cdn-cache-control')).toContain('immutable');
  expect(clip.toString('latin1')).toMatch(/^.{4}ftyp.*avcC/s);

  const part = await fetch(url, { headers: { Range: 'bytes=10-19' } });
  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(clip.subarray(10, 20));

  const restarted = await start({ cacheDir });
  expect((await fetch(await restarted.streamOf('bend'))).status).toBe(200);
  expect(started).toHaveBeenCalledTimes(1);
});

test('changed poses get a new address', async () => {
  heldWorkers();
  const [before, after] = await Promise.all([
    start(),
    start({ demos: { bend: quick(30) } }),
  ]);
  const versionAt = async ({ streamOf }) => new URL(await streamOf('bend')).search;
  expect(await versionAt(before)).not.toBe(await versionAt(after));
});

test('a filmed clip takes the place of the drawn one', async () => {
  const filmedDir = tempFolder();
  fs.writeFileSync(path.join(filmedDir, 'bend.mp4'), 'filmed');
  const { streamOf, cacheDir } = await start({ filmedDir });
  expect(await (await fetch(await streamOf('bend'))).text()).toBe('filmed');
  expect(fs.existsSync(cacheDir)).toBe(false);
});

test.each(['nothing', 'constructor', '..%2Fbend', 'nothing/clip.mp4'])(
  'the unknown id %s is a 404',
  async (id) => {
    const { base } = await start({ filmedDir: tempFolder() });
    expect((await fetch(`${base}/video/${id}`)).status).toBe(404);
  }
);

test('videos can be switched off', async () => {
  const { base } = await start({ available: () => false });
  expect((await fetch(`${base}/video/bend`)).status).toBe(503);
  expect((await fetch(`${base}/video/bend/clip.mp4`)).status).toBe(503);
});

test('30 people who open 30 clips on a cold cache all get theirs', async () => {
  let held = true;
  const workers = heldWorkers((worker) => held || soon(worker));
  const { streamOf, watch } = await start({ demos: many(30) });
  const clips = [];
  for (const id of Object.keys(many(30))) {
    await streamOf(id);
    clips.push((await watch(id)).clip);
  }
  expect(workers).toHaveLength(2);
  held = false;
  workers.forEach(soon);
  expect(await Promise.all(clips)).toEqual(clips.map((_, i) => `clip ${i}`));
});

test('a clip that is waited for goes first, and one that all have left is dropped', async () => {
  let held = true;
  const workers = heldWorkers((worker) => held || soon(worker));
  const { streamOf, watch } = await start({ demos: many(5) });
  await (await watch('v0')).leave();
  for (const id of ['v1', 'v2', 'v3']) await streamOf(id);
  await (await watch('v2')).leave();
  const stays = await watch('v4');
  await (await watch('v4')).leave();
  expect(workers).toHaveLength(2);

  held = false;
  workers.forEach(soon);
  expect(await stays.clip).toBe('clip 4');
  expect(await (await watch('v3')).clip).toBe('clip 3');
  expect(workers.map(({ knee }) => knee)).toEqual([0, 1, 4, 3]);
});

test('an empty file is no clip, whether cached or filmed', async () => {
  heldWorkers(soon);
  const filmedDir = tempFolder();
  fs.writeFileSync(path.join(filmedDir, 'bend.mp4'), '');
  const { cacheDir, watch } = await start({ filmedDir });
  expect(await (await watch('bend')).clip).toBe('clip 20');
  fs.truncateSync(path.join(cacheDir, fs.readdirSync(cacheDir)[0]));
  expect(await (await watch('bend')).clip).toBe('clip 20');
});

test('a clip that cannot be saved leaves no part behind', async () => {
  heldWorkers(soon);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(fs.promises, 'rename').mockRejectedValue(new Error('ENOSPC'));
  const { base, cacheDir } = await start();
  expect((await fetch(`${base}/video/bend/clip.mp4`)).status).toBe(500);
  expect(fs.readdirSync(cacheDir)).toEqual([]);
});

test('no device may keep the name of a clip that it asked for', async () => {
  heldWorkers(soon);
  const { base, watch } = await start();
  await (
    await watch('bend')
  ).clip;
  const { headers } = await fetch(`${base}/video/bend`);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a render that failed is tried again', async () => {
  const workers = heldWorkers();
  const { streamOf } = await start();
  await streamOf('bend');
  workers[0].emit('error', new Error('out of memory'));
  const url = await streamOf('bend');
  workers[1].emit('message', Buffer.from('clip'));
  expect(await (await fetch(url)).text()).toBe('clip');
});
