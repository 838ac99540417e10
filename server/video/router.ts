import path from 'node:path';

import { Router } from 'express';

import type { Demo } from '@/types/demo';

import { callerLeft } from '../http/callerLeft';
import { Refusal } from '../http/errors';
import { createClips, statClip } from './clips';

// Each address names an exercise that was watched, so no device may keep it.
const UNKEPT = { 'Cache-Control': 'no-store' };
const KEPT_BY_CDN = { ...UNKEPT, 'CDN-Cache-Control': 'max-age=31536000, immutable' };

interface Options {
  demos: Record<string, Demo>;
  cacheDir: string;
  /** A `<videoId>.mp4` here is served in place of the drawn clip. */
  filmedDir?: string;
  /** While it gives false, every request gets a 503. */
  available?: () => boolean;
}

export function createVideoRouter({ demos, cacheDir, filmedDir, available }: Options) {
  const known = new Map(Object.entries(demos));
  const clips = createClips(cacheDir);

  function clipOf(videoId: string) {
    if (available?.() === false) {
      throw new Refusal(503, 'Videos are not available just now.');
    }
    const demo = known.get(videoId);
    if (!demo) {
      throw new Refusal(404, 'There is no video with that id.');
    }
    const name = `${videoId}.mp4`;
    const filmed = filmedDir && statClip(path.join(filmedDir, name));
    return filmed
      ? {
          version: `${filmed.size}-${Math.round(filmed.mtimeMs)}`,
          root: filmedDir,
          ready: async () => name,
        }
      : {
          version: clips.versionOf(demo),
          root: cacheDir,
          prepare: () => clips.prepare(demo),
          ready: (left: AbortSignal) => clips.ensure(demo, left),
        };
  }

  return Router()
    .get('/video/:videoId', ({ params: { videoId } }, response) => {
      const { version, prepare } = clipOf(videoId);
      prepare?.();
      response.set(UNKEPT).json({ url: `/video/${videoId}/clip.mp4?v=${version}` });
    })
    .get('/video/:videoId/clip.mp4', async ({ params, query }, response) => {
      const { version, root, ready } = clipOf(params.videoId);
      const headers = query.v === version ? KEPT_BY_CDN : UNKEPT;
      response.sendFile(await ready(callerLeft(response)), { root, headers });
    });
}
