import { promisify } from 'node:util';
import zlib from 'node:zlib';

import type { Request, Response } from 'express';

const SMALLEST_FIRST = ['br', 'gzip'] as const;
// Beyond this, packing takes seconds and saves little.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
const PACKERS = {
  br: (body: Buffer) => promisify(zlib.brotliCompress)(body, BROTLI),
  gzip: (body: Buffer) => promisify(zlib.gzip)(body, { level: 9 }),
};

/** Sends one body to many callers, compressing it once for each encoding. */
export function packedOnce(body: Buffer) {
  const packed: Partial<Record<keyof typeof PACKERS, Promise<Buffer>>> = {};
  return async (request: Request, response: Response) => {
    const encoding = SMALLEST_FIRST.find((name) => request.acceptsEncodings(name));
    response.vary('Accept-Encoding');
    if (!encoding) {
      response.send(body);
      return;
    }
    const bytes = await (packed[encoding] ??= PACKERS[encoding](body));
    response.set('Content-Encoding', encoding).send(bytes);
  };
}

export type Packed = ReturnType<typeof packedOnce>;
