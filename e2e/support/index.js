const path = require('node:path');

const { ROOT, openPhone, startBrowser, startServer } = require('./browser');

let server;
let browser;
let pages = [];

beforeAll(async () => {
  [server, browser] = await Promise.all([startServer(), startBrowser()]);
});

// A console error fails the test, unless the test takes it out of `page.errors`.
afterEach(async () => {
  const errors = pages.flatMap((page) => page.errors);
  await Promise.all(pages.map((page) => page.context().close()));
  pages = [];
  expect(errors).toEqual([]);
});

afterAll(() => Promise.all([browser.close(), server.stop()]));

/** Opens the app. Takes `width`, `height`, `colorScheme`, `textScale`, `clock` and `url`. */
async function openApp({ url = server.url, ...options } = {}) {
  const page = await openPhone(browser, url, options);
  pages.push(page);
  return page;
}

/** Saves e2e/screenshots/<name>.png. */
const shoot = (page, name) =>
  page.screenshot({ path: path.join(ROOT, `e2e/screenshots/${name}.png`) });

module.exports = {
  openApp,
  shoot,
  startServer,
  ...require('./actions'),
  ...require('./audit'),
  ...require('./database'),
};
