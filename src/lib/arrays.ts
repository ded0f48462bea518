export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Groups keep the order of `items`. Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** The lower of the two middle values when their count is even, so the result is one of `numbers`, which must not be empty. */
export function getMedian(numbers: readonly number[]): number {
  const sortedNumbers = [...numbers].sort((left, right) => left - right);
  return sortedNumbers[Math.floor((numbers.length - 1) / 2)]!;
}
