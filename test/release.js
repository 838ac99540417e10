// What a release leaves on a device, kept in fixtures/<version>/ for all later ones to open.
import fs from 'node:fs';
import path from 'node:path';

import { resumeAccount } from '../src/store/auth';
import { updateUser } from '../src/store/slices/account';
import { changeDay } from '../src/store/slices/diary';
import { draftChanged } from '../src/store/slices/drafts';
import {
  acceptDraft,
  prepareDraft,
  regenerateDraft,
} from '../src/store/slices/generation';
import { saveAnswers, selectPains } from '../src/store/slices/health';
import { savePatternFacts } from '../src/store/slices/patterns';
import { hapticsSwitched } from '../src/store/slices/preferences';
import { saveCauseAnswers } from '../src/store/slices/prevention';
import { device, setClock, signedInStore } from './app';
import { saveBackup } from './backup';
import { JOURNEY } from './faults';
import { aPain } from './pain';
import { makePlan } from './plan';
import { playSession } from './programme';
import { mapPains } from './record';

const fileOf = (version, name) => path.join(__dirname, 'fixtures', version, name);
const accountFile = (credentials) =>
  `account-${JSON.parse(credentials).authSubject}.sqlite`;

const RECORDED_AT = '2026-03-10T10:00:00Z';

const FULL_PAIN = aPain({
  regionCode: 'knee-front',
  side: 'right',
  painType: 'sharp',
  intensity: 3,
  durationWeeks: 17,
  durationDays: 2,
  triggers: ['stairs', 'Kneeling in the garden'],
  qualities: ['throbbing'],
  travelsTo: [{ regionCode: 'calf', side: 'right' }],
  timesOfDay: ['morning'],
  easedBy: ['rest'],
  note: 'Zażółć "gęślą"',
});

/** Makes an account with every kind of record, through the app's own thunks. */
async function recordRelease(version) {
  setClock(RECORDED_AT);
  await signedInStore();
  const { store, close } = await resumeAccount();
  for (const [, run] of JOURNEY) {
    await run(store);
  }
  await store.dispatch(mapPains([aPain({ intensity: 2 }), FULL_PAIN]));
  const facts = { followUps: { 'below-kneecap': false }, told: 'kneecap-pain' };
  await store.dispatch(savePatternFacts(selectPains(store.getState())[1].id, facts));
  await store.dispatch(
    changeDay(RECORDED_AT.slice(0, 10), () => ({
      tags: ['bad-night', 'Gardening'],
      note: 'Dug the beds',
      bad: true,
    }))
  );
  await makePlan(store);
  await store.dispatch(prepareDraft());
  await store.dispatch(acceptDraft());
  await playSession(store, (index) => index < 3 && 'completed');
  await store.dispatch(regenerateDraft());
  await store.dispatch(updateUser({ phase: 'prevention', preventionSince: RECORDED_AT }));
  await store.dispatch(saveCauseAnswers({ work: ['sitting'] }));
  await store.dispatch(saveAnswers({ 'weight-loss': true }));
  store.dispatch(hapticsSwitched(false));
  const values = { regionCode: 'wrist', side: 'left', painType: 'dull', triggers: [] };
  store.dispatch(
    draftChanged({ name: 'pain', value: { values, step: 'intensity', view: 'front' } })
  );
  await close();

  const secrets = Object.fromEntries(device.keychain);
  secrets.credentials = JSON.stringify({
    ...JSON.parse(secrets.credentials),
    token: 'expired',
  });
  const write = (name, data) => fs.writeFileSync(fileOf(version, name), data);
  fs.mkdirSync(fileOf(version, ''), { recursive: true });
  write('secrets.json', `${JSON.stringify(secrets, null, 2)}\n`);
  write('account.sqlite', device.disk.get(accountFile(secrets.credentials)));
  write('install.sqlite', device.disk.get('install.sqlite'));
  write('account.painbackup', await saveBackup());
}

/** Puts a release's files on the device. Gives the database's name, and the secrets. */
function installRelease(version) {
  const read = (name) => fs.readFileSync(fileOf(version, name));
  const secrets = JSON.parse(read('secrets.json'));
  const file = accountFile(secrets.credentials);
  device.keychain = new Map(Object.entries(secrets));
  device.disk = new Map([
    [file, new Uint8Array(read('account.sqlite'))],
    ['install.sqlite', new Uint8Array(read('install.sqlite'))],
  ]);
  return { file, secrets };
}

export { FULL_PAIN, installRelease, RECORDED_AT, recordRelease };
