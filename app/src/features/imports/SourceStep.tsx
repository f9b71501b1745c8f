import { formatInteger } from '@tuition/core/common';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS, type ImportRequest } from '@tuition/core/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { Button, ErrorNotice, Notice, Panel, ScrollBody, Stack, Text, TextInput } from '../../ui';
import { usePickSheet } from './usePickSheet';

interface SourceStepProps {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onChooseSource: (sourceName: string, source: ImportRequest['source']) => Promise<void>;
}

export function SourceStep({ pastedText, onChangePastedText, onChooseSource }: SourceStepProps) {
  const t = useTranslate();
  const pickSheet = usePickSheet();
  const [error, setError] = useState<unknown>(null);

  async function chooseFile() {
    setError(null);
    const file = await pickSheet();
    if (file) await onChooseSource(file.name, { fileBase64: file.fileBase64 });
  }

  return (
    <ScrollBody gap="lg">
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t('imports.headline')}
        </Text>
        <Text color="muted">{t('imports.intro')}</Text>
      </Stack>
      <Stack gap="xs">
        <Button icon={FileUp} label={t('imports.chooseFile')} onPress={() => chooseFile().catch(setError)} />
        <Text variant="caption" align="center">
          {t('imports.fileHint', { rows: formatInteger(MAX_IMPORT_ROWS), megabytes: MAX_IMPORT_MEGABYTES })}
        </Text>
      </Stack>
      <ErrorNotice error={error} />
      <Panel>
        <TextInput
          multiline
          label={t('imports.paste')}
          hint={t('imports.pasteHint')}
          value={pastedText}
          onChangeText={onChangePastedText}
          autoCorrect={false}
          style={{ maxHeight: 160 }}
        />
        <Button
          variant="secondary"
          label={t('imports.previewPasted')}
          isDisabled={pastedText.trim() === ''}
          onPress={() => onChooseSource(t('imports.pastedCells'), { text: pastedText }).catch(setError)}
        />
      </Panel>
      <Notice tone="muted" text={t('imports.columnsHint')} />
    </ScrollBody>
  );
}
