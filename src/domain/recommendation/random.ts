const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of `text`, continuing from `initialHash`. */
export function hashText(text: string, initialHash = FNV_OFFSET_BASIS): number {
  const { imul } = Math;
  let hash = initialHash;
  for (let index = 0; index < text.length; index += 1) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/**
 * Returns a pseudo-random number between 0 and 1, both exclusive. It depends only on the arguments,
 * unlike a draw from a generator, so adding or editing one item cannot reorder the others.
 */
export function getRandomFraction(id: string, seedHash: number): number {
  // The MurmurHash3 finaliser spreads IDs that differ only in their last character.
  let hash = hashText(id, seedHash);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (((hash ^ (hash >>> 16)) >>> 0) + 0.5) / 2 ** 32;
}
