/** A source of numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

/* eslint-disable no-bitwise -- hashing and the generator are bit arithmetic */

/** FNV-1a with a final mix, as a number in [0, 1). */
export function hashFraction(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return mix(hash);
}

/** The same seed always gives the same sequence, on every platform. */
export function seededRandom(seed: string): Random {
  let state = hashFraction(seed) * 2 ** 32;
  return (): number => {
    state = (state + 0x9e3779b9) | 0;
    return mix(state);
  };
}

function mix(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/* eslint-enable no-bitwise */

export function shuffled<T>(values: readonly T[], random: Random): T[] {
  return values
    .map(value => ({ value, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ value }) => value);
}
