// Runs the worker from source, as in tests. The build puts the bundled worker under this name.
require('tsx/cjs');
require('./worker.ts');
