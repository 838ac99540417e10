import { chooseBackup, createBackup, layBackup, readBackup } from '../src/store/backup';
import { resumeAccount } from '../src/store/auth';
import { device } from './device';

const PASSPHRASE = 'après-ski in Łódź';

/** The signed-in account's backup, as bytes. */
async function saveBackup() {
  const { store, close } = await resumeAccount();
  const { uri } = await store.dispatch(createBackup(PASSPHRASE));
  await close();
  return device.disk.get(uri.replace('file://', ''));
}

async function openBackup(bytes, passphrase = PASSPHRASE) {
  device.picked = { bytes };
  const backup = await readBackup(await chooseBackup(), passphrase);
  const { store, replaceData } = await resumeAccount();
  await replaceData((slot) => store.dispatch(layBackup(backup, slot)));
}

export { openBackup, PASSPHRASE, saveBackup };
