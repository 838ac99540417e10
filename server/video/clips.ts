import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import PQueue from 'p-queue';

import { drawThumbnail } from '@/services/demo/draw';
import type { Demo } from '@/types/demo';

import { Refusal } from '../http/errors';
import { FORMAT } from './format';

const AT_ONCE = 2;
const MOST_WAITING = 16;
const RENDER_LIMIT_MS = 60_000;

async function render(demo: Demo): Promise<Uint8Array> {
  const worker = new Worker(path.join(__dirname, 'render-worker.js'), {
    workerData: demo,
  });
  try {
    const signal = AbortSignal.timeout(RENDER_LIMIT_MS);
    const [clip] = await once(worker, 'message', { signal });
    return clip;
  } finally {
    await worker.terminate();
  }
}

/** The rendered clips in a folder that may be emptied at any time. */
export function createClips(folder: string) {
  const queue = new PQueue({ concurrency: AT_ONCE });
  const underWay = new Map<string, Promise<void>>();
  const versions = new WeakMap<Demo, string>();

  /** Changes with the poses, the format or the figure's look. */
  function versionOf(demo: Demo) {
    const version =
      versions.get(demo) ??
      createHash('sha256')
        .update(JSON.stringify([demo, FORMAT, drawThumbnail(demo)]))
        .digest('hex')
        .slice(0, 16);
    versions.set(demo, version);
    return version;
  }

  async function save(demo: Demo, file: string) {
    const clip = await render(demo);
    // Nobody may read half a file, not even another copy of the server.
    const partial = `${file}.${randomUUID()}.part`;
    await mkdir(folder, { recursive: true });
    await writeFile(partial, clip);
    await rename(partial, file);
  }

  /** Gives the clip's file name once it exists. Callers of one clip share one render. */
  async function ensure(demo: Demo) {
    const name = `${versionOf(demo)}.mp4`;
    const file = path.join(folder, name);
    if (!underWay.has(name) && !existsSync(file)) {
      if (queue.size >= MOST_WAITING) {
        throw new Refusal(503, 'Many videos are being prepared. Try again in a moment.');
      }
      const job = queue.add(() => save(demo, file));
      underWay.set(
        name,
        job.finally(() => underWay.delete(name))
      );
    }
    await underWay.get(name);
    return name;
  }

  return { versionOf, ensure };
}
