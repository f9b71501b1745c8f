import { MIME_TYPES_BY_FORMAT } from '@tuition/core/common';
import { feeExportFieldsSchema, getFinancialYear } from '@tuition/core/fees';
import { ChoiceField, DateField, SubmitButton, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useShareDownload } from '../../../offline';
import { useWorkspace, useWorkspaceToday } from '../../../session';
import { EqualRow, Sheet } from '../../../ui';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const today = useWorkspaceToday();
  const shareDownload = useShareDownload();
  const form = useZodForm({
    schema: feeExportFieldsSchema,
    defaultValues: {
      sheet: 'payments',
      format: 'xlsx',
      fromDate: `${getFinancialYear(today)}-04-01`,
      toDate: today,
    },
    async onSubmit(fields) {
      const name = `${fields.sheet}_${fields.fromDate}_${fields.toDate}.${fields.format}`;
      await shareDownload(
        'fees.exportSheet',
        { workspaceId, ...fields },
        { name, mime: MIME_TYPES_BY_FORMAT[fields.format] },
      );
      onClose();
    },
  });
  const { sheet, format } = feeExportFieldsSchema.shape;
  return (
    <Sheet title={t('fees.export.title')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="sheet"
        label={t('fees.export.sheet')}
        options={sheet.options.map((value) => ({ value, label: t(`fees.export.sheets.${value}`) }))}
      />
      <EqualRow>
        <DateField form={form} name="fromDate" label={t('fees.export.fromDate')} />
        <DateField form={form} name="toDate" label={t('fees.export.toDate')} />
      </EqualRow>
      <ChoiceField
        form={form}
        name="format"
        label={t('fees.export.format')}
        options={format.options.map((value) => ({ value, label: t(`fees.export.formats.${value}`) }))}
      />
      <SubmitButton form={form} submitLabel={t('fees.export.download')} />
    </Sheet>
  );
}
