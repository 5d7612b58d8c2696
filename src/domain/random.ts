/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

export function pickWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item {
  let remainingWeight = random() * items.reduce((sum, item) => sum + getWeight(item), 0);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) return item;
  }
  return items[items.length - 1];
}
