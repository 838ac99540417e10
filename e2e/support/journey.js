const { control, see, signIn, tap } = require('./actions');
const { audit } = require('./audit');
const { completeQuestionnaire } = require('./health');
const { openApp, shoot } = require('./index');
const { markPain, unlock } = require('./pain');

const LOOKS = [
  ['light', {}],
  ['dark', { colorScheme: 'dark' }],
  ['small', { width: 320, height: 568 }],
  ['large-text', { width: 320, height: 568, textScale: 2 }],
];

/** A new user, as far as the empty map. */
async function openMap({ unlocked, answers, ...options } = {}) {
  const page = await openApp(options);
  await signIn(page);
  await completeQuestionnaire(page, answers);
  if (unlocked) {
    await tap(page, 'Later');
    await unlock(page);
    await tap(page, 'Map your pain');
  }
  await see(page, 'Tap where it hurts');
  return page;
}

/** A new user, as far as Today with a programme for a lower back at 5 of 10. */
async function openToday(options) {
  const page = await openMap(options);
  await markPain(page);
  await tap(page, 'Analyse');
  await tap(page, 'Accept');
  await control(page, 'Start session').waitFor();
  return page;
}

/** From Today, through every exercise, to the feedback. */
async function playSession(page) {
  await tap(page, 'Start session');
  const heading = await control(page, /^Exercise 1 of/, 'heading').textContent();
  const count = Number(heading.split(' ').pop());
  for (let number = 1; number <= count; number++) {
    await control(page, `Exercise ${number} of ${count}`, 'heading').waitFor();
    await tap(page, 'Next');
  }
}

/** Walks through screens, and keeps a picture and the faults of each. */
function inspector(page, look) {
  const faults = [];
  async function visit(name, ...taps) {
    for (const each of taps) {
      await tap(page, ...[each].flat());
    }
    await page.waitForTimeout(450);
    await shoot(page, `${name}-${look}`);
    faults.push(...(await audit(page)).map((fault) => `${name}: ${fault}`));
  }
  return { faults, visit };
}

/** The browser itself logs each request that fails. */
function forgiveFailedRequests(page) {
  const others = page.errors.filter(
    (error) => !error.includes('Failed to load resource')
  );
  page.errors.splice(0, Infinity, ...others);
}

module.exports = {
  forgiveFailedRequests,
  inspector,
  LOOKS,
  openMap,
  openToday,
  playSession,
};
