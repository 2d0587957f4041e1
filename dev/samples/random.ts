/** A seeded generator: equal seeds give equal sequences. */
export interface Random {
  /** Returns a uniform number in [minimum, maximum). */
  nextFloat(minimum: number, maximum: number): number;
  /** Returns a uniform integer in [minimum, maximum]. */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Hashes a 32-bit integer to a uniform number in [0, 1). */
export function hashToUnitInterval(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

/** Returns a SplitMix32 generator. */
export function createRandom(seed: number): Random {
  let state = hashToUnitInterval(seed + 1) * 2 ** 32;
  const nextFloat = (minimum: number, maximum: number): number => {
    state = (state + 0x9e3779b9) | 0;
    return minimum + (maximum - minimum) * hashToUnitInterval(state);
  };
  const nextInteger = (minimum: number, maximum: number): number =>
    Math.floor(nextFloat(minimum, maximum + 1));
  return {
    nextFloat,
    nextInteger,
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
}
