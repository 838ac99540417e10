import { Router } from 'express';

import { isNewerVersion } from '@/services/catalogue/version';
import type { Catalogue } from '@/types/catalogue';

import { packedOnce, type Packed } from '../http/packed';

export function createCatalogueRouter(catalogue: Catalogue) {
  let send: Packed | undefined;

  return Router().get('/catalogue', async (request, response) => {
    response.setHeader('Cache-Control', 'public, max-age=300');
    if (!isNewerVersion(catalogue.version, String(request.query.since))) {
      response.status(204).end();
      return;
    }
    send ??= packedOnce(Buffer.from(JSON.stringify(catalogue)));
    await send(request, response.set('ETag', `W/"${catalogue.version}"`).type('json'));
  });
}
