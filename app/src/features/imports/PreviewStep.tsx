import type { ImportPreview, ImportRequest } from '@tuition/core/imports';
import { useContext, useState } from 'react';
import { useTranslate } from '../../i18n';
import { Button, Columns, ErrorNotice, Footer, Notice, ScrollBody, Stack, Text } from '../../ui';
import { OpenPlansContext } from '../../ui/feedback';
import { ChangesSections } from './ChangesSections';
import { ProblemsSection } from './ProblemsSection';
import { ReadingOptions } from './ReadingOptions';
import { SummaryGrid } from './SummaryGrid';

interface PreviewStepProps {
  request: ImportRequest;
  preview: ImportPreview;
  onChangeRequest: (changes: Partial<ImportRequest>) => Promise<void>;
  onConfirm: () => Promise<void>;
  onStartAgain: () => void;
}

export function PreviewStep({
  request,
  preview,
  onChangeRequest,
  onConfirm,
  onStartAgain,
}: PreviewStepProps) {
  const t = useTranslate();
  const openPlans = useContext(OpenPlansContext);
  const [runningTask, setRunningTask] = useState<'reading' | 'saving' | null>(null);
  const [error, setError] = useState<unknown>(null);
  const { summary, blockers, columns, sheetNames, sheetIndex } = preview;
  const count = summary.newStudentCount + summary.updatedStudentCount;
  const hasNameColumn = columns.some((column) => column.field === 'name');

  async function runTask(name: 'reading' | 'saving', task: () => Promise<void>): Promise<void> {
    setError(null);
    setRunningTask(name);
    await task().catch(setError);
    setRunningTask(null);
  }

  function changeRequest(changes: Partial<ImportRequest>): Promise<void> {
    return runTask('reading', () => onChangeRequest(changes));
  }

  return (
    <>
      <ScrollBody>
        <Columns>
          <Stack gap="xl">
            <Stack gap="sm">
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
                <Notice text={t('imports.oneSheet', { sheet: sheetNames[sheetIndex] ?? '' })} />
              )}
              {hasNameColumn ? (
                <SummaryGrid summary={summary} />
              ) : (
                <Notice tone="warning" text={t('imports.noNameColumn')} />
              )}
            </Stack>
            {hasNameColumn && <ProblemsSection preview={preview} />}
            <ChangesSections preview={preview} />
          </Stack>
          <Stack style={runningTask !== null && { pointerEvents: 'none' }}>
            <ReadingOptions
              request={request}
              preview={preview}
              onChange={(changes) => void changeRequest(changes)}
            />
            <Button variant="text" label={t('imports.startAgain')} onPress={onStartAgain} />
          </Stack>
        </Columns>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={error} />
        <Text role="status" variant="caption" align="center">
          {t(`imports.${runningTask ?? 'notSavedYet'}`)}
        </Text>
        {blockers.length > 0 ? (
          <Button variant="secondary" label={t('imports.checkAgain')} onPress={() => changeRequest({})} />
        ) : (
          <Button
            label={count === 0 ? t('imports.nothingNew') : t('imports.confirm', { count })}
            isDisabled={count === 0 || runningTask === 'reading'}
            onPress={() => runTask('saving', onConfirm)}
          />
        )}
      </Footer>
    </>
  );
}
