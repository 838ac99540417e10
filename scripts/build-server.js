// Bundles the servers, the clips command and their worker into dist/server, or the folder given.
const path = require('node:path');

const { buildSync } = require('esbuild');

const root = path.join(__dirname, '..');

buildSync({
  absWorkingDir: root,
  entryPoints: {
    local: 'server/local/main.ts',
    production: 'server/production/main.ts',
    clips: 'server/video/main.ts',
    'render-worker': 'server/video/worker.ts',
  },
  outdir: process.argv[2] ?? 'dist/server',
  tsconfig: 'tsconfig.node.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
  // These load native code or WebAssembly from their own folders.
  external: ['@resvg/resvg-js', 'h264-mp4-encoder'],
  logLevel: 'warning',
});
