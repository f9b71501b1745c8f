import { differenceBy } from 'es-toolkit';

interface ListVersions<Item> {
  /** The stored list when the user edited it. */
  base: Item[];
  edited: Item[];
  stored: Item[];
}

function subtractItems<Item>(items: Item[], excludedItems: Item[]): Item[] {
  return differenceBy(items, excludedItems, (item) => JSON.stringify(item));
}

/** A three-way merge: applies to `edited` the additions and removals that turned `base` into `stored`. */
export function mergeLists<Item>({ base, edited, stored }: ListVersions<Item>): Item[] {
  const removedItems = subtractItems(base, stored);
  const addedItems = subtractItems(stored, [...base, ...edited]);
  return [...subtractItems(edited, removedItems), ...addedItems];
}
