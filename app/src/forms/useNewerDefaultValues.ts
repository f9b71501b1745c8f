import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/**
 * Gives each unedited field its new value when `defaultValues` changes. A form opens on a cached record, and
 * saving it would otherwise undo the changes that were made elsewhere since.
 */
export function useNewerDefaultValues<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  defaultValues: Values,
  linkedFields: Path<Values>[],
): void {
  const appliedValuesRef = useRef(defaultValues);
  useEffect(() => {
    if (isEqual(defaultValues, appliedValuesRef.current)) return;
    appliedValuesRef.current = defaultValues;
    const previousDefaults: FieldValues = form.formState.defaultValues ?? {};
    const isEdited = (name: Path<Values>) => !isEqual(form.getValues(name), previousDefaults[name]);
    const keptFields = linkedFields.some(isEdited) ? linkedFields : [];
    for (const name of Object.keys(defaultValues) as Path<Values>[]) {
      const hasChanged = !isEqual(defaultValues[name], previousDefaults[name]);
      if (hasChanged && !isEdited(name) && !keptFields.includes(name))
        form.setValue(name, defaultValues[name]);
    }
    form.resetDefaultValues(defaultValues);
  }, [form, defaultValues, linkedFields]);
}
