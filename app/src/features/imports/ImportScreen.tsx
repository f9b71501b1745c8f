import { usePreventRemove } from '@react-navigation/native';
import type { ImportPreview, ImportRequest, ImportSummary } from '@tuition/core/imports';
import { useState } from 'react';
import { useApiClient, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Screen, useConfirm } from '../../ui';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { SourceStep } from './SourceStep';

interface PreviewedImport {
  sourceName: string;
  request: ImportRequest;
  preview: ImportPreview;
}

/** The source stays in memory and out of drafts and the query cache, because it may hold Aadhaar numbers. */
export default function ImportScreen({ params }: ScreenProps<'Import'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const client = useApiClient();
  const confirmAction = useConfirm();
  const commitImport = useApiWrite('imports.commit');
  const [pastedText, setPastedText] = useState('');
  const [previewed, setPreviewed] = useState<PreviewedImport | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  usePreventRemove(!summary && (previewed !== null || pastedText !== ''), async ({ data }) => {
    const request = {
      title: t('common.discardTitle'),
      message: t('imports.leaveMessage'),
      confirmLabel: t('common.discard'),
    };
    if (await confirmAction(request)) navigation.dispatch(data.action);
  });

  async function loadPreview(sourceName: string, request: ImportRequest): Promise<void> {
    setPreviewed({ sourceName, request, preview: await client.callRoute('imports.preview', request) });
  }

  function renderStep() {
    if (summary) return <ResultStep summary={summary} />;
    if (!previewed)
      return (
        <SourceStep
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onChooseSource={(sourceName, source) => loadPreview(sourceName, { ...params, source })}
        />
      );
    const { sourceName, request, preview } = previewed;
    return (
      <PreviewStep
        request={request}
        preview={preview}
        onChangeRequest={(changes) => loadPreview(sourceName, { ...request, ...changes })}
        onConfirm={async () => setSummary(await commitImport(request))}
        onStartAgain={() => setPreviewed(null)}
      />
    );
  }

  return (
    <Screen
      width={previewed && !summary ? 'regular' : 'narrow'}
      title={t('imports.title')}
      subtitle={previewed?.sourceName}
    >
      {renderStep()}
    </Screen>
  );
}
