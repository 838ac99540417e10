// A browser stores a database file in blocks, so that a save writes only those that changed.

/** A whole number of SQLite pages, and few enough blocks to read quickly at start-up. */
const BLOCK_BYTES = 32_768;

export const blocksOf = (file: Uint8Array) =>
  Array.from({ length: Math.ceil(file.length / BLOCK_BYTES) }, (_, index) =>
    file.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES)
  );

/** Blocks may have any length: release 1.0 stored the whole file as the first. */
export function joined(blocks: readonly Uint8Array[]) {
  const file = new Uint8Array(blocks.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for (const block of blocks) {
    file.set(block, filled);
    filled += block.length;
  }
  return file;
}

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
