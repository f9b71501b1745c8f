import { useState } from 'react';
import { mergeLists } from './mergeLists';

/** A list that is edited beside a form's fields. It follows the additions to and removals from `stored`. */
export function useEditedList<Item>(stored: Item[] = []) {
  const [edit, setEdit] = useState<{ base: Item[]; edited: Item[] } | null>(null);
  return {
    items: edit ? mergeLists({ ...edit, stored }) : stored,
    setItems: (edited: Item[]) => setEdit({ base: stored, edited }),
    isEdited: edit !== null,
  };
}
