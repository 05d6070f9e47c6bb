export interface RandomSource {
  /** Both bounds are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <TItem>(items: readonly TItem[]) => TItem;
}

/** A Park-Miller generator: the same `seed` gives the same data on every run. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  function pickInteger(min: number, max: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state % (max - min + 1));
  }
  function pickItem<TItem>(items: readonly TItem[]): TItem {
    const item = items[pickInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('Cannot pick from an empty array');
    return item;
  }
  return { pickInteger, pickItem };
}
