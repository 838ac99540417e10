// Checks the phone builds as far as that is possible without Xcode or the Android SDK.
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dependencies } = require('../package.json');

const root = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// Source files, as the bundle's source map names them.
const MUST_SHIP = [/platform\/billing\/NativeStoreBilling/];
const MUST_NOT_SHIP = [/signIn\/local/, /testBilling/, /\.web\.tsx?$/, /__tests__/];
const LOCAL_ONLY_TEXT = /local\/id-token|test-unlock/;

const installed = (...parts) => path.join(root, 'node_modules', ...parts);
const read = (...parts) => fs.readFileSync(path.resolve(root, ...parts), 'utf8');
const run = (command, ...args) =>
  execFileSync(command, args, { cwd: root, encoding: 'utf8', stdio: 'pipe' });
const node = (script, ...args) => run(process.execPath, installed(script), ...args);

function checkAutolinking() {
  const linked = JSON.parse(node('react-native/cli.js', 'config')).dependencies;
  const native = Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) =>
      fs.readdirSync(installed(name)).some((file) => file.endsWith('.podspec'))
    );
  for (const name of native) {
    for (const platform of PLATFORMS) {
      assert(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
  console.log(`Autolinking lists all ${native.length} native libraries.`);
}

function checkPatches() {
  for (const patch of fs.readdirSync(path.join(root, 'patches'))) {
    run('git', 'apply', '--reverse', '--check', path.join('patches', patch));
  }
  console.log('The patches are applied.');
}

/** Nothing compiles the Swift and Kotlin here, so look for each method by its name. */
function checkCodegen(out) {
  const codegen = 'react-native/scripts/generate-codegen-artifacts.js';
  PLATFORMS.forEach((platform) => node(codegen, '-p', root, '-t', platform, '-o', out));
  const files = fs.readdirSync(out, { recursive: true });
  const generated = (name) =>
    read(out, files.find((file) => file.endsWith(name)) ?? name);

  assert.match(generated('RCTModuleProviders.mm'), /@"StoreBilling": @"RCTStoreBilling"/);
  const methods = generated('NativeStoreBillingSpec.java').match(
    /(?<=abstract void )\w+/g
  );
  const declarations = {
    'android/app/src/main/java/com/painexercisetherapy/billing/StoreBillingModule.kt':
      'override fun ',
    'ios/PainExerciseTherapy/Billing/RCTStoreBilling.mm': '- (void)',
    'ios/PainExerciseTherapy/Billing/AppStoreBilling.swift': '@objc public func ',
  };
  for (const [file, declaration] of Object.entries(declarations)) {
    for (const method of methods) {
      assert(read(file).includes(declaration + method), `${file} lacks ${method}`);
    }
  }
  console.log(
    `Codegen passes, and both stores have its ${methods.length} billing methods.`
  );
}

function checkBundle(platform, out) {
  const bundle = path.join(out, `${platform}.js`);
  node(
    'react-native/cli.js',
    'bundle',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`
  );
  const sources = JSON.parse(read(`${bundle}.map`))
    .sources.map((file) => path.relative(root, file).replaceAll(path.sep, '/'))
    .filter((file) => file.startsWith('src/'));
  const matching = (pattern) => sources.filter((file) => pattern.test(file));
  for (const pattern of MUST_SHIP) {
    assert(matching(pattern).length > 0, `The ${platform} release lacks ${pattern}`);
  }
  assert.deepEqual(MUST_NOT_SHIP.flatMap(matching), [], `${platform} ships test code`);
  assert(!LOCAL_ONLY_TEXT.test(read(bundle)), `${platform} ships a local-only call`);

  const hermesc = installed('hermes-compiler/hermesc', HERMESC[process.platform]);
  run(hermesc, '-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  const megabytes = (fs.statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`The ${platform} release compiles to ${megabytes} MB of Hermes bytecode.`);
}

const out = fs.mkdtempSync(path.join(os.tmpdir(), 'check-phones-'));
try {
  checkAutolinking();
  checkPatches();
  checkCodegen(out);
  PLATFORMS.forEach((platform) => checkBundle(platform, out));
} finally {
  fs.rmSync(out, { recursive: true });
}
