import helmet from 'helmet';

import type { ServerConfig } from '@/types/auth';

const SELF = "'self'";
const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';

export function securityHeaders({ mode, googleClientId }: ServerConfig) {
  const google = googleClientId ? [GOOGLE_SIGN_IN] : [];
  const https = mode === 'production';
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // SQLite runs as WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'", ...google],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'", ...google],
        connectSrc: [SELF, 'blob:', ...google],
        fontSrc: [SELF, 'data:'],
        imgSrc: [SELF, 'data:', 'blob:'],
        // The report is previewed from memory.
        frameSrc: ['blob:', ...google],
        objectSrc: ['blob:'],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
    strictTransportSecurity: https,
    // Google's sign-in window answers to its opener, and checks the page's origin.
    ...(googleClientId && {
      crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
      referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    }),
  });
}
