import type { StudentFields } from '@tuition/core/enrolments';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type ZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import type { TextInputProps } from '../../ui';

type DetailName = Exclude<keyof StudentFields, 'name'>;

const DETAIL_INPUTS: ({ name: DetailName } & Partial<TextInputProps>)[] = [
  { name: 'guardianName', autoCapitalize: 'words' },
  { name: 'guardianPhone', inputMode: 'tel' },
  { name: 'phone', inputMode: 'tel' },
  { name: 'rollNumber', autoCapitalize: 'characters' },
  { name: 'email', inputMode: 'email', autoCapitalize: 'none' },
];

/** The optional fields of a student form. Autofill is off, because it would offer the tutor's own details. */
export function StudentDetailFields<
  Values extends FieldValues & Partial<Record<DetailName, unknown>>,
  Parsed,
>({ form }: { form: ZodForm<Values, Parsed> }) {
  const t = useTranslate();
  return DETAIL_INPUTS.map(({ name, ...inputProps }) => (
    <TextField
      key={name}
      {...inputProps}
      form={form}
      name={name as Path<Values>}
      label={t(`students.fields.${name}`)}
      isOptional
      autoComplete="off"
      autoCorrect={false}
    />
  ));
}
