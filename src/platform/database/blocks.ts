// A browser stores a database file in blocks, so that a save writes only those that changed.

/** A whole number of SQLite pages, and few enough blocks to read quickly at start-up. */
const BLOCK_BYTES = 32_768;

export const blocksOf = (file: Uint8Array) =>
  Array.from({ length: Math.ceil(file.length / BLOCK_BYTES) }, (_, index) =>
    file.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES)
  );

const wordsOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  new Int32Array(buffer, byteOffset, length / 4);

export function sameBlock(one: Uint8Array, other?: Uint8Array) {
  if (one.length !== other?.length) {
    return false;
  }
  const [ones, others] = [wordsOf(one), wordsOf(other)];
  for (let at = 0; at < ones.length; at++) {
    if (ones[at] !== others[at]) {
      return false;
    }
  }
  return true;
}
