import { environmentSchema, readEnvironment, settingsFrom } from '../environment';
import { refuseToStart, serve } from '../serve';
import { createLocalApp } from './app';

async function main() {
  const env = readEnvironment(environmentSchema);
  const port = await serve(createLocalApp(settingsFrom(env)), env.PORT, '127.0.0.1');
  console.log(`Pain Exercise Therapy is running at http://localhost:${port}`);
}

main().catch(refuseToStart);
