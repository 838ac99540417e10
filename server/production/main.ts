import { z } from 'zod';

import { createApp } from '../app';
import { environmentSchema, readEnvironment, settingsFrom } from '../environment';
import { refuseToStart, serve } from '../serve';
import { googleProvider } from './google';

const SECRET_RULE = 'must be at least 32 random characters, the same for every copy';

const productionSchema = environmentSchema.extend({
  HOST: z.string().optional(),
  SESSION_SECRET: z.string(SECRET_RULE).min(32, SECRET_RULE),
  GOOGLE_CLIENT_ID: z.string('must be the id of your Google web client'),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});

async function main() {
  const env = readEnvironment(productionSchema);
  const clientIds = [env.GOOGLE_CLIENT_ID, env.GOOGLE_IOS_CLIENT_ID ?? []].flat();
  const app = createApp(settingsFrom(env), {
    config: { mode: 'production', googleClientId: env.GOOGLE_CLIENT_ID },
    secret: env.SESSION_SECRET,
    provider: googleProvider(clientIds),
  });
  const port = await serve(app, env.PORT, env.HOST);
  console.log(`Pain Exercise Therapy is listening on port ${port}`);
}

main().catch(refuseToStart);
