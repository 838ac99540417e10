import { device, signedInStore } from '../../../test/app';
import {
  failWrites,
  JOURNEY,
  mendWrites,
  personalData,
  reopened,
  restore,
  savedPart,
  snapshot,
} from '../../../test/faults';
import { aPain } from '../../../test/pain';
import { storeWithProgramme } from '../../../test/programme';
import { deleteAllData, resumeAccount, signIn } from '../auth';
import { purchaseUnlock, refreshUnlock } from '../slices/unlock';
import { mapPains } from '../../../test/record';

/** The device as a kill would leave it, before each write that `work` makes. */
async function killsDuring(work) {
  const kills = [];
  device.beforeWrite = () => kills.push(snapshot());
  await work();
  mendWrites();
  return kills;
}

describe('a kill before any write', () => {
  test('of the first start leaves Welcome or an empty account', async () => {
    const kills = await killsDuring(signedInStore);
    expect(kills.length).toBeGreaterThanOrEqual(4);
    for (const kill of kills) {
      restore(kill);
      expect((await reopened())?.user.phase).toBe(
        kill.keychain.has('credentials') ? 'relief' : undefined
      );
    }
  });

  test('of a whole journey leaves all of a save or none of it', async () => {
    const store = await signedInStore();
    const cases = [];
    for (const [name, run] of JOURNEY) {
      const before = savedPart(store.getState());
      const kills = await killsDuring(() => run(store));
      const after = savedPart(store.getState());
      expect([name, after]).not.toEqual([name, before]);
      // The record is written first, so a flag may be there before its pain is.
      const allowed = [before, { ...before, record: after.record }, after];
      cases.push(...kills.map((kill) => ({ name, kill, allowed })));
      cases.push({ name, kill: snapshot(), allowed: [after] });
    }

    const flagged = new Set();
    for (const { name, kill, allowed } of cases) {
      restore(kill);
      const found = await reopened();
      expect(allowed.map((state) => [name, state])).toContainEqual([name, found]);
      found.record.flags.forEach(() => flagged.add(name));
    }
    expect([...flagged]).toEqual([
      'an urgent sign',
      'deleting that entry',
      'the clearance',
    ]);
  });

  test('of a deletion leaves everything or, after the next start, nothing', async () => {
    await storeWithProgramme({ unlocked: true });
    const whole = await reopened();
    const [first, ...later] = await killsDuring(deleteAllData);
    expect(personalData()).toEqual([]);

    restore(first);
    expect(await reopened()).toEqual(whole);
    expect(later.length).toBeGreaterThanOrEqual(5);
    for (const kill of later) {
      restore(kill);
      expect(await reopened()).toBeNull();
      expect(personalData()).toEqual([]);
    }
  });
});

describe('full storage', () => {
  test('at each save of a journey changes nothing, and the next try works', async () => {
    const store = await signedInStore();
    for (const [name, run] of JOURNEY) {
      const before = [name, savedPart(store.getState())];
      failWrites((file) => !file.endsWith('drafts'));
      await expect(run(store)).rejects.toThrow();
      mendWrites();
      expect([name, savedPart(store.getState())]).toEqual(before);
      expect([name, await reopened()]).toEqual(before);

      await run(store);
      expect([name, await reopened()]).toEqual([name, savedPart(store.getState())]);
    }
  });

  test.each([1, 2, 3, 4])('at write %i of the first start is named', async (failing) => {
    const start = async () => {
      await resumeAccount();
      await signIn();
      return reopened();
    };
    let count = 0;
    failWrites(() => ++count === failing);
    await expect(start()).rejects.toThrow(/free space/);
    expect((await start()).user.phase).toBe('relief');
  });

  test('after a payment does not blame the store, and the unlock comes back', async () => {
    const store = await signedInStore();
    failWrites((name) => name.startsWith('account-'));
    await expect(store.dispatch(purchaseUnlock('test-unlock'))).rejects.toThrow(
      /purchase went through/
    );
    mendWrites();
    await store.dispatch(refreshUnlock());
    expect((await reopened()).user.unlocked).toBe(true);
  });
});

test('a pain saved while the unlock is being saved does not undo it', async () => {
  const store = await signedInStore();
  let saving;
  device.beforeWrite = (name) => {
    if (name.startsWith('account-')) {
      saving ??= store.dispatch(mapPains([aPain()]));
    }
  };
  await store.dispatch(purchaseUnlock('test-unlock'));
  await saving;
  expect(await reopened()).toMatchObject({
    user: { unlocked: true },
    facts: [{ score: 5 }],
  });
});
