import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import express, { type RequestHandler } from 'express';

import { packedOnce, type Packed } from './packed';

const HASHED_FILE = /^\/([\w.-]+[.-])?[0-9a-f]{8,}\.\w+$/;

/** A file named by its content is compressed once, and never has to be fetched twice. */
function hashedFiles(webDir: string): RequestHandler {
  const files = new Map<string, Packed>();
  return async (request, response, next) => {
    const file = path.join(webDir, request.path);
    const send = files.get(file) ?? (existsSync(file) && packedOnce(readFileSync(file)));
    if (!send) {
      return next();
    }
    files.set(file, send);
    response.type(path.extname(file)).set({
      'Cache-Control': 'public, max-age=31536000, immutable',
      ETag: `W/"${path.basename(file)}"`,
    });
    await send(request, response);
  };
}

export const webBuild = (webDir: string) =>
  express
    .Router()
    .get(HASHED_FILE, hashedFiles(webDir))
    .use(
      express.static(webDir, {
        setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
      })
    );
