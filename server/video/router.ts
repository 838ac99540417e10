import { statSync } from 'node:fs';
import path from 'node:path';

import { Router } from 'express';

import type { Demo } from '@/types/demo';

import { Refusal } from '../http/errors';
import { createClips } from './clips';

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
    const filmed =
      filmedDir && statSync(path.join(filmedDir, name), { throwIfNoEntry: false });
    return filmed
      ? {
          version: `${filmed.size}-${Math.round(filmed.mtimeMs)}`,
          root: filmedDir,
          ready: async () => name,
        }
      : {
          version: clips.versionOf(demo),
          root: cacheDir,
          ready: () => clips.ensure(demo),
        };
  }

  return Router()
    .get('/video/:videoId', ({ params: { videoId } }, response) => {
      const { version, ready } = clipOf(videoId);
      // A head start. If it fails, the request for the stream tries again and reports it.
      ready().catch(() => undefined);
      response
        .set('Cache-Control', 'no-cache')
        .json({ url: `/video/${videoId}/clip.mp4?v=${version}` });
    })
    .get('/video/:videoId/clip.mp4', async ({ params, query }, response) => {
      const { version, root, ready } = clipOf(params.videoId);
      const lasting = query.v === version && { maxAge: '1y', immutable: true };
      response.sendFile(await ready(), { root, ...lasting });
    });
}
