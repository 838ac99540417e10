import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { drawThumbnail } from '@/services/demo/draw';
import type { Demo } from '@/types/demo';

import { FORMAT } from './format';
import { createRenderQueue } from './queue';

const RENDER_LIMIT_MS = 60_000;

export const clipFolder = (dataDir: string) => path.join(dataDir, 'videos');

/** An empty file counts as none: a full disk or a broken copy leaves those. */
export function statClip(file: string) {
  const stats = statSync(file, { throwIfNoEntry: false });
  return stats?.size ? stats : undefined;
}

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

async function save(demo: Demo, file: string) {
  const clip = await render(demo);
  // Nobody may read half a file, not even another copy of the server.
  const partial = `${file}.${randomUUID()}.part`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await writeFile(partial, clip, { flush: true });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** The rendered clips in a folder that may be emptied at any time. */
export function createClips(folder: string, atOnce = 2) {
  const queue = createRenderQueue(atOnce);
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

  const fileOf = (demo: Demo) => path.join(folder, `${versionOf(demo)}.mp4`);

  /** Starts on a clip that someone may soon want, if there is time to spare. */
  function prepare(demo: Demo) {
    const file = fileOf(demo);
    if (!statClip(file)) {
      queue.offer(file, () => save(demo, file));
    }
  }

  /** Gives the clip's file name once it exists. */
  async function ensure(demo: Demo, callerLeft?: AbortSignal) {
    const file = fileOf(demo);
    if (!statClip(file)) {
      await queue.demand(file, () => save(demo, file), callerLeft);
    }
    return path.basename(file);
  }

  return { versionOf, prepare, ensure };
}
