// Loaded with `import()`, to stay off the first screen's path.
export { chainReport } from './chainReport';
export { painReport } from './painReport';
