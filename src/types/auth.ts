import { z } from 'zod';

/** What `GET /config` answers: how this backend signs people in. */
export const serverConfigSchema = z.object({
  mode: z.enum(['local', 'production']),
  googleClientId: z.string().min(1).optional(),
  privacyUrl: z.url({ protocol: /^https?$/ }).optional(),
});

/** What signing in or renewing answers. */
export const credentialsSchema = z.object({
  token: z.string().min(1),
  /** Names the account, and with it the account's files on the device. */
  authSubject: z.string().regex(/^[\w-]{1,64}$/),
  expiresAt: z.iso.datetime(),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
