// Renders every clip that the cache lacks, so that nobody has to wait for one.
import { availableParallelism } from 'node:os';

import { buildCatalogue } from '@/services/catalogue/build';

import { environmentSchema, readEnvironment, settingsFrom } from '../environment';
import { clipFolder, createClips } from './clips';

async function main() {
  const { dataDir, catalogue } = settingsFrom(readEnvironment(environmentSchema));
  const demos = Object.entries((catalogue ?? buildCatalogue()).demos);
  const clips = createClips(clipFolder(dataDir), availableParallelism());
  let ready = 0;
  await Promise.all(
    demos.map(async ([videoId, demo]) => {
      await clips.ensure(demo);
      console.log(`${++ready}/${demos.length} ${videoId}`);
    })
  );
  console.log(`Every clip is in ${clipFolder(dataDir)}`);
}

main().catch((error: Error) => {
  console.error(`The clips are not all rendered. ${error.message}`);
  process.exit(1);
});
