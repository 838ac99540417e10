import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { Router } from 'express';

import { isNewerVersion } from '@/services/catalogue/version';
import type { Catalogue } from '@/types/catalogue';

const SMALLEST_FIRST = ['br', 'gzip'] as const;
// Beyond this, packing takes seconds and saves little.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function encode(catalogue: Catalogue) {
  const identity = Buffer.from(JSON.stringify(catalogue));
  const [br, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(identity, BROTLI),
    promisify(zlib.gzip)(identity, { level: 9 }),
  ]);
  return { br, gzip, identity };
}

export function createCatalogueRouter(catalogue: Catalogue) {
  let encoded: ReturnType<typeof encode> | undefined;

  return Router().get('/catalogue', async (request, response) => {
    response.setHeader('Cache-Control', 'public, max-age=300');
    if (!isNewerVersion(catalogue.version, String(request.query.since))) {
      response.status(204).end();
      return;
    }
    const bodies = await (encoded ??= encode(catalogue));
    const encoding =
      SMALLEST_FIRST.find((name) => request.acceptsEncodings(name)) ?? 'identity';
    if (encoding !== 'identity') {
      response.set('Content-Encoding', encoding);
    }
    response
      .set('ETag', `W/"${catalogue.version}"`)
      .vary('Accept-Encoding')
      .type('json')
      .send(bodies[encoding]);
  });
}
