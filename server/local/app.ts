import { createApp, type Settings } from '../app';
import { createLocalIssuer } from './issuer';
import { localSecret } from './secret';

/** The backend with no account or key. It signs anyone in, so it stays on loopback. */
export const createLocalApp = (settings: Settings) =>
  createApp(settings, {
    config: { mode: 'local' },
    secret: localSecret(settings.dataDir),
    ...createLocalIssuer(),
  });
