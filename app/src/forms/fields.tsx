/** The inputs of `ui`, bound to a field of a `useZodForm` form. */
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import {
  Checkbox,
  ChoiceInput,
  DateInput,
  DateTimeInput,
  SelectInput,
  TextInput,
  TimeInput,
  type FieldFrameProps,
  type Option,
  type TextInputProps,
} from '../ui';

interface FieldProps<Values extends FieldValues, Parsed> extends Omit<FieldFrameProps, 'error'> {
  form: { control: Control<Values, unknown, Parsed> };
  name: Path<NoInfer<Values>>;
}

interface OptionProps {
  options: Option<string | number>[];
}

/** Returns the `value`, `onChange` and `error` props that bind any input to a form field. */
export function useFieldBinding<Values extends FieldValues, Parsed, Name extends Path<Values>>(
  form: { control: Control<Values, unknown, Parsed> },
  name: Name,
) {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function TextField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed> & TextInputProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextInput
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function ChoiceField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed> & OptionProps) {
  return <ChoiceInput {...props} {...useFieldBinding(form, name)} />;
}

export function SelectField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed> & OptionProps & { placeholder?: string }) {
  return <SelectInput {...props} {...useFieldBinding(form, name)} />;
}

export function DateField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed>) {
  return <DateInput {...props} {...useFieldBinding(form, name)} />;
}

export function DateTimeField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed> & { defaultTime?: string }) {
  return <DateTimeInput {...props} {...useFieldBinding(form, name)} />;
}

export function TimeField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed>) {
  return <TimeInput {...props} {...useFieldBinding(form, name)} />;
}

export function CheckboxField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: FieldProps<Values, Parsed>) {
  return <Checkbox {...props} {...useFieldBinding(form, name)} />;
}
