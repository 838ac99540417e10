import { clear } from 'idb-keyval';

import { browserStore } from './browserStore.web';

export async function eraseDevice() {
  await clear(browserStore('databases'));
  await clear(browserStore('secrets'));
}
