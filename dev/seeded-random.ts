export type SeededRandom = {
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same data. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = ((Math.abs(seed) * 7919) % (MODULUS - 1)) + 1;
  const nextInteger = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  };
  return {
    nextInteger,
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
  };
}
