import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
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
 * saving it would otherwise undo the changes that were made elsewhere since.
 */
export function useNewerDefaultValues<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  defaultValues: Values,
  { linkedFields = [], listFields = [] }: MergeOptions<Values>,
): void {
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
      if (isEqual(stored, base) || keptFields.includes(name)) continue;
      if (!isEdited(name)) {
        form.setValue(name, stored);
      } else if (listFields.includes(name)) {
        form.setValue(name, mergeLists({ base, edited: form.getValues(name), stored }) as typeof stored);
      }
    }
    form.resetDefaultValues(defaultValues);
  }, [form, defaultValues, linkedFields, listFields]);
}
