import type { ImportPreview, ImportRequest } from '@tuition/core/imports';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { Notice, SelectInput, Stack } from '../../ui';
import { OpenPlansContext } from '../../ui/feedback';
import { useBatchOptions } from '../enrolments';
import { ChangesSections } from './ChangesSections';
import { ProblemsSection } from './ProblemsSection';
import { SummaryGrid } from './SummaryGrid';

export interface PreviewPaneProps {
  request: ImportRequest;
  preview: ImportPreview;
  onChange: (changes: Partial<ImportRequest>) => void;
}

/** What the import would do, and what prevents it. */
export function OutcomeSections({ request, preview, onChange }: PreviewPaneProps) {
  const t = useTranslate();
  const openPlans = useContext(OpenPlansContext);
  const batchOptions = useBatchOptions();
  const { summary, blockers, columns, sheetNames, problems } = preview;
  const hasNameColumn = columns.some((column) => column.field === 'name');
  const needsDefaultBatch =
    request.batchId !== undefined ||
    summary.withoutBatchCount > 0 ||
    problems.some(({ message }) => message.key === 'imports.problems.feeWithoutBatch') ||
    columns.every(({ field }) => field !== 'batch' && field !== 'grade');
  return (
    <Stack gap="xl">
      <Stack gap="md">
        {blockers.map(({ message, isPlanLimit }, index) => (
          <Notice
            key={index}
            tone="danger"
            text={t(message.key, message.params)}
            action={
              isPlanLimit && openPlans ? { label: t('common.seePlans'), onPress: openPlans } : undefined
            }
          />
        ))}
        {sheetNames.length > 1 && (
          <SelectInput
            label={t('imports.sheet')}
            hint={t('imports.oneSheet')}
            options={sheetNames.map((label, value) => ({ label, value }))}
            value={preview.sheetIndex}
            onChange={(sheetIndex) =>
              onChange({ sheetIndex, fields: undefined, hasHeader: undefined, dateOrder: undefined })
            }
          />
        )}
        {hasNameColumn ? (
          <SummaryGrid summary={summary} />
        ) : (
          <Notice tone="warning" text={t('imports.noNameColumn')} />
        )}
        {summary.withoutBatchCount > 0 && (
          <Notice tone="warning" text={t('imports.withoutBatch', { count: summary.withoutBatchCount })} />
        )}
        {needsDefaultBatch && batchOptions.length > 0 && (
          <SelectInput
            label={t('imports.defaultBatch')}
            options={[...batchOptions, { value: '', label: t('students.noBatch') }]}
            value={request.batchId ?? ''}
            onChange={(batchId) => onChange({ batchId: batchId || undefined })}
          />
        )}
      </Stack>
      {hasNameColumn && <ProblemsSection preview={preview} />}
      <ChangesSections preview={preview} />
    </Stack>
  );
}
