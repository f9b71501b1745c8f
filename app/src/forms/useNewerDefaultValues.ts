import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { mergeLists } from './mergeLists';

export interface MergeOptions<Values> {
  /** Fields whose values depend on each other. Editing one of them counts as editing all. */
  linkedFields?: Path<Values>[];
  /** Arrays of independent items. They follow additions and removals even when edited. */
  listFields?: Path<Values>[];
}

/**
 * Gives each unedited field its new value when `defaultValues` changes. A form opens on a cached record, and
 * saving it would otherwise undo the changes that were made elsewhere since. `hasConflict` becomes true when an
 * edit keeps a field from taking its new value.
 */
export function useNewerDefaultValues<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  defaultValues: Values,
  { linkedFields = [], listFields = [] }: MergeOptions<Values>,
): { hasConflict: boolean; clearConflict: () => void } {
  const [hasConflict, setHasConflict] = useState(false);
  const appliedValuesRef = useRef(defaultValues);
  useEffect(() => {
    if (isEqual(defaultValues, appliedValuesRef.current)) return;
    appliedValuesRef.current = defaultValues;
    const previousDefaults: FieldValues = form.formState.defaultValues ?? {};
    const isEdited = (name: Path<Values>) => !isEqual(form.getValues(name), previousDefaults[name]);
    const keptFields = linkedFields.some(isEdited) ? linkedFields : [];
    for (const name of Object.keys(defaultValues) as Path<Values>[]) {
      const base = previousDefaults[name];
      const stored = defaultValues[name];
      const edited = form.getValues(name);
      if (isEqual(stored, base) || isEqual(stored, edited)) continue;
      if (!isEdited(name) && !keptFields.includes(name)) {
        form.setValue(name, stored);
      } else if (listFields.includes(name)) {
        form.setValue(name, mergeLists({ base, edited, stored }) as typeof stored);
      } else {
        // The edited values are in the form's own store, so this cannot be derived while rendering.
        // oxlint-disable-next-line react/set-state-in-effect
        setHasConflict(true);
      }
    }
    form.resetDefaultValues(defaultValues);
  }, [form, defaultValues, linkedFields, listFields]);
  return { hasConflict, clearConflict: () => setHasConflict(false) };
}
