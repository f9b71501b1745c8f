import { dateOrderSchema, type ImportPreview, type ImportRequest } from '@tuition/core/imports';
import { useTranslate } from '../../i18n';
import { Checkbox, ChoiceInput, SelectInput, Stack } from '../../ui';
import { useBatchOptions } from '../enrolments';
import { ColumnsSection } from './ColumnsSection';

interface ReadingOptionsProps {
  request: ImportRequest;
  preview: ImportPreview;
  onChange: (changes: Partial<ImportRequest>) => void;
}

/** Everything that the server inferred from the source, for the user to correct. */
export function ReadingOptions({ request, preview, onChange }: ReadingOptionsProps) {
  const t = useTranslate();
  const batchOptions = useBatchOptions();
  return (
    <Stack>
      {preview.sheetNames.length > 1 && (
        <SelectInput
          label={t('imports.sheet')}
          options={preview.sheetNames.map((label, value) => ({ label, value }))}
          value={preview.sheetIndex}
          onChange={(sheetIndex) =>
            onChange({ sheetIndex, fields: undefined, hasHeader: undefined, dateOrder: undefined })
          }
        />
      )}
      <ColumnsSection columns={preview.columns} onChangeFields={(fields) => onChange({ fields })} />
      <Checkbox
        label={t('imports.hasHeader')}
        value={preview.hasHeader}
        onChange={(hasHeader) => onChange({ hasHeader })}
      />
      {preview.dateOrder !== null && (
        <ChoiceInput
          label={t('imports.dateOrder')}
          options={dateOrderSchema.options.map((value) => ({
            value,
            label: t(`imports.dateOrders.${value}`),
          }))}
          value={preview.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {batchOptions.length > 0 && (
        <SelectInput
          label={t('imports.defaultBatch')}
          options={[...batchOptions, { value: '', label: t('students.noBatch') }]}
          value={request.batchId ?? ''}
          onChange={(batchId) => onChange({ batchId: batchId || undefined })}
        />
      )}
    </Stack>
  );
}
