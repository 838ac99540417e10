// The production web build and the real backend, in Chromium at phone size.
const { execSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { chromium } = require('playwright-core');

const ROOT = path.join(__dirname, '../..');

async function startServer(env = {}, root = ROOT) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'pain-e2e-'));
  const child = spawn(process.execPath, [path.join(root, 'dist/server/local.js')], {
    env: { ...process.env, PORT: '0', DATA_DIR: dataDir, RATE_LIMIT: '10000', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await once(child.stdout, 'data');
  return {
    url: String(line).match(/http:\S+/)[0],
    pid: child.pid,
    async stop() {
      child.kill('SIGKILL');
      await once(child, 'exit');
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

const startBrowser = () =>
  chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? String(execSync('command -v chromium')).trim(),
    args: ['--disable-background-networking', '--disable-quic'],
  });

/** A fresh install. `page.errors` collects what the console reports. */
async function openPhone(
  browser,
  url,
  { width = 390, height = 844, textScale = 1, clock, ...options } = {}
) {
  const context = await browser.newContext({
    viewport: { width, height },
    hasTouch: true,
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  page.errors = [];
  page.on(
    'console',
    (message) => message.type() === 'error' && page.errors.push(message.text())
  );
  page.on('pageerror', (error) => page.errors.push(error.message));
  if (textScale !== 1) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  if (clock) {
    await context.clock.setSystemTime(new Date(clock));
  }
  await page.goto(url);
  return page;
}

module.exports = { ROOT, openPhone, startBrowser, startServer };
