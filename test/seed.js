// One seed for every property test, so that a failure repeats.
require('fast-check').configureGlobal({ seed: 960 });
