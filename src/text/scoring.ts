/** Reductions shared by the code that compares texts. */

/** Returns the first item with the highest score. */
export function findMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

export function sumScores<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getScore(item), 0);
}
