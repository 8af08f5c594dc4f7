import { bisector } from 'd3-array';

type Comparator<Item> = (left: Item, right: Item) => number;

/** A total order: descending by sort key, then by ID. */
export function createDescendingComparator<Item extends { id: string }>(
  getSortKey: (item: Item) => string,
): Comparator<Item> {
  return (left, right) => {
    const leftKey = getSortKey(left);
    const rightKey = getSortKey(right);
    if (leftKey !== rightKey) {
      return leftKey < rightKey ? 1 : -1;
    }
    return Number(left.id < right.id) - Number(left.id > right.id);
  };
}

export function insertSorted<Item>(
  sortedItems: Item[],
  items: readonly Item[],
  compare: Comparator<Item>,
): void {
  const { left: findIndex } = bisector(compare);
  for (const item of items) {
    sortedItems.splice(findIndex(sortedItems, item), 0, item);
  }
}

/** Each of `items` must be in `sortedItems`. */
export function removeSorted<Item>(
  sortedItems: Item[],
  items: readonly Item[],
  compare: Comparator<Item>,
): void {
  const { left: findIndex } = bisector(compare);
  for (const item of items) {
    sortedItems.splice(findIndex(sortedItems, item), 1);
  }
}
