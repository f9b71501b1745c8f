import { dateOrderSchema } from '@tuition/core/imports';
import { useTranslate } from '../../i18n';
import { Checkbox, ChoiceInput, Stack } from '../../ui';
import { ColumnsSection } from './ColumnsSection';
import type { PreviewPaneProps } from './OutcomeSections';

/** What the server inferred about the sheet's columns, for the user to correct. */
export function ReadingOptions({ preview, onChange }: Omit<PreviewPaneProps, 'request'>) {
  const t = useTranslate();
  return (
    <Stack>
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
    </Stack>
  );
}
