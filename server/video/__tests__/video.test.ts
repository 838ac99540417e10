import fs from 'node:fs';
import path from 'node:path';
import threads from 'node:worker_threads';

import express from 'express';

import { STANDING } from '@/config/catalogue/demos/base';

import { listen, tempFolder } from '../../__tests__/support';
import { sendError } from '../../http/errors';
import { createVideoRouter } from '../router';

const quick = (knee) => ({ ...STANDING, poses: [{ knee, hold: 0 }] });

async function start(options = {}) {
  const cacheDir = path.join(tempFolder(), '.hidden', 'videos');
  const router = createVideoRouter({ demos: { bend: quick(20) }, cacheDir, ...options });
  const base = await listen(express().use(router).use(sendError));
  const streamOf = async (id) =>
    base + (await (await fetch(`${base}/video/${id}`)).json()).url;
  return { base, cacheDir, streamOf };
}

/** Workers that finish only when told to, for tests of the queue. */
function heldWorkers() {
  const { EventEmitter } = require('node:events');
  const workers = [];
  jest.spyOn(threads, 'Worker').mockImplementation(() => {
    workers.push(Object.assign(new EventEmitter(), { terminate: async () => {} }));
    return workers.at(-1);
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
  expect(first.headers.get('cache-control')).toContain('immutable');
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

test('a full queue refuses at once', async () => {
  const workers = heldWorkers();
  const demos = Object.fromEntries(
    Array.from({ length: 19 }, (_, i) => [`v${i}`, quick(i)])
  );
  const { base, streamOf } = await start({ demos });
  for (const id of Object.keys(demos)) await streamOf(id);
  expect((await fetch(`${base}/video/v18/clip.mp4`)).status).toBe(503);
  expect(workers).toHaveLength(2);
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
