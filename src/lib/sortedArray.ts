import { bisector } from 'd3-array';

type Comparator<Item> = (left: Item, right: Item) => number;

interface KeyedItem {
  sortKey: string;
  item: { id: string };
}

function compareKeyedItems(left: KeyedItem, right: KeyedItem): number {
  if (left.sortKey !== right.sortKey) {
    return left.sortKey < right.sortKey ? 1 : -1;
  }
  return Number(left.item.id < right.item.id) - Number(left.item.id > right.item.id);
}

/** A total order: descending by sort key, then by ID. */
export function createDescendingComparator<Item extends { id: string }>(
  getSortKey: (item: Item) => string,
): Comparator<Item> {
  return (left, right) =>
    compareKeyedItems(
      { sortKey: getSortKey(left), item: left },
      { sortKey: getSortKey(right), item: right },
    );
}

/** A copy in the order of `createDescendingComparator`, with one `getSortKey` call for each item. */
export function sortDescending<Item extends { id: string }>(
  items: readonly Item[],
  getSortKey: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ sortKey: getSortKey(item), item }))
    .sort(compareKeyedItems)
    .map(({ item }) => item);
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
