import type { ImportPreview, ImportRequest } from '@tuition/core/imports';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import {
  Button,
  Columns,
  ErrorNotice,
  Footer,
  ScrollBody,
  Stack,
  Tabs,
  Text,
  useIsWideLayout,
} from '../../ui';
import { OutcomeSections } from './OutcomeSections';
import { ReadingOptions } from './ReadingOptions';

const PANE_NAMES = ['preview', 'columns'] as const;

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
  const isWide = useIsWideLayout();
  const [paneName, setPaneName] = useState<(typeof PANE_NAMES)[number]>('preview');
  const [runningTask, setRunningTask] = useState<'reading' | 'saving' | null>(null);
  const [error, setError] = useState<unknown>(null);
  const { summary, blockers } = preview;
  const count = summary.newStudentCount + summary.updatedStudentCount;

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
      {!isWide && (
        <Tabs
          label={t('imports.title')}
          options={PANE_NAMES.map((value) => ({ value, label: t(`imports.${value}`) }))}
          value={paneName}
          onChange={setPaneName}
        />
      )}
      <ScrollBody key={paneName}>
        <Stack style={runningTask !== null && { pointerEvents: 'none' }}>
          <Columns>
            {(isWide || paneName === 'preview') && (
              <OutcomeSections request={request} preview={preview} onChange={changeRequest} />
            )}
            {(isWide || paneName === 'columns') && (
              <ReadingOptions preview={preview} onChange={changeRequest} />
            )}
          </Columns>
          <Button variant="text" label={t('imports.startAgain')} onPress={onStartAgain} />
        </Stack>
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
