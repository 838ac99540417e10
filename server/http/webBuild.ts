import path from 'node:path';

import compression from 'compression';
import express from 'express';

const HASHED_NAME = /(^|[.-])[0-9a-f]{8,}\./;

/** Serves the browser build. A file named by its content never has to be fetched twice. */
export const webBuild = (webDir: string) => [
  compression(),
  express.static(webDir, {
    setHeaders: (response, file) =>
      response.setHeader(
        'Cache-Control',
        HASHED_NAME.test(path.basename(file))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      ),
  }),
];
