import express, { type Router } from 'express';

import { buildCatalogue } from '@/services/catalogue/build';
import type { ServerConfig } from '@/types/auth';
import type { Catalogue } from '@/types/catalogue';

import type { IdentityProvider } from './auth/idTokens';
import { createAuthRouter } from './auth/router';
import { createSessions } from './auth/sessions';
import { createCatalogueRouter } from './catalogue/router';
import { Refusal, sendError } from './http/errors';
import { securityHeaders } from './http/securityHeaders';
import { webBuild } from './http/webBuild';
import type { Model } from './rank/model';
import { createRankRouter } from './rank/router';
import { clipFolder } from './video/clips';
import { createVideoRouter } from './video/router';

/** What the local and the production server both let an operator set. */
export interface Settings {
  dataDir: string;
  webDir?: string;
  /** Served in place of the one that ships with this code. */
  catalogue?: Catalogue;
  /** With none, the built-in planner ranks. */
  model?: Model;
  /** Where the operator's privacy policy is. */
  privacyUrl?: string;
  /** Holds filmed clips, served in place of the drawn ones. */
  filmedDir?: string;
  /** While it gives false, videos answer 503. */
  videoAvailable?: () => boolean;
  /** Requests a minute: sign-ins from one address, and rankings for one account. */
  rateLimit?: number;
  /** How many proxies stand in front, so that the caller's address can be read. */
  trustedProxies?: number;
}

interface Parts {
  config: ServerConfig;
  secret: string;
  provider: IdentityProvider;
  routes?: Router;
}

export function createApp(
  settings: Settings,
  { config, secret, provider, routes }: Parts
) {
  const {
    webDir,
    catalogue = buildCatalogue(),
    model,
    privacyUrl,
    rateLimit = 60,
    trustedProxies = 0,
  } = settings;
  const sessions = createSessions(secret);
  const app = express().set('trust proxy', trustedProxies).use(securityHeaders(config));

  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.get('/config', (_request, response) => response.json({ ...config, privacyUrl }));
  app.use(createCatalogueRouter(catalogue));
  app.use(createRankRouter({ catalogue, sessions, rateLimit, model }));
  app.use('/auth', createAuthRouter(provider, sessions, rateLimit));
  app.use(
    createVideoRouter({
      demos: catalogue.demos,
      cacheDir: clipFolder(settings.dataDir),
      filmedDir: settings.filmedDir,
      available: settings.videoAvailable,
    })
  );
  if (routes) {
    app.use(routes);
  }
  if (webDir) {
    app.use(webBuild(webDir));
  }

  return app
    .use((_request, _response, next) => next(new Refusal(404, 'There is nothing here.')))
    .use(sendError);
}
