/** The first of the items with the highest score. */
export function maxBy<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The part of the items that pass, from 0 to 1. */
export function shareOf<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(passes).length / items.length;
}

/** Whether at least half of the items pass. False when there are none. */
export function mostly<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): boolean {
  return shareOf(items, passes) >= 0.5;
}

/** 1 where every cell differs, and near 0 where all are the same or there are none. */
export function variety(cells: readonly string[]): number {
  return cells.length === 0 ? 0 : new Set(cells).size / cells.length;
}
