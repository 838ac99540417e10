import stamp from '@/config/catalogue/version.json';

/** Written by `npm run catalogue`. A test fails while the content differs from it. */
export const BUNDLED_VERSION = stamp.version;

/** Text that is no version counts as older than every version. */
export const editionOf = (version: string) => Number.parseInt(version, 10) || 0;

export const isNewerVersion = (version: string, than: string) =>
  editionOf(version) > editionOf(than);
