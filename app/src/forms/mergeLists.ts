import { differenceWith, isEqual } from 'es-toolkit';

interface ListVersions<Item> {
  /** The stored list when the user edited it. */
  base: Item[];
  edited: Item[];
  stored: Item[];
}

/** A three-way merge: applies to `edited` the additions and removals that turned `base` into `stored`. */
export function mergeLists<Item>({ base, edited, stored }: ListVersions<Item>): Item[] {
  const removedItems = differenceWith(base, stored, isEqual);
  const addedItems = differenceWith(stored, [...base, ...edited], isEqual);
  return [...differenceWith(edited, removedItems, isEqual), ...addedItems];
}
