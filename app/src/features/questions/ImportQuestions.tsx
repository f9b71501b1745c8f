import { MAX_QUESTION_FILE_BYTES } from '@tuition/core/questions';
import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useApiClient, useApiWrite, UserFacingError, type RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import { useDraft } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import {
  Button,
  EmptyState,
  Footer,
  Notice,
  Panel,
  Row,
  ScrollBody,
  spacing,
  Stack,
  Text,
  TextInput,
  useFeedback,
} from '../../ui';
import { readAsBase64 } from '../files';
import { QuestionView } from './QuestionView';
import { TagInputs } from './TagInputs';

type Preview = RouteOutput<'questions.previewImport'>;

const EMPTY_DRAFT = { text: '', subject: '', chapter: '' };
const TEXT_STYLE = { height: 240 };
const LIST_STYLE = { padding: spacing.lg, gap: spacing.md };

function PreviewList({ workspaceId, preview }: { workspaceId: string; preview: Preview }) {
  const t = useTranslate();
  return (
    <FlatList
      data={preview.questions}
      keyExtractor={({ line }) => String(line)}
      contentContainerStyle={LIST_STYLE}
      ListEmptyComponent={
        <EmptyState icon={Library} title={t('questions.emptyTitle')} message={t('questions.pasteHint')} />
      }
      ListHeaderComponent={
        <Stack gap="sm">
          {preview.problems.map(({ line, reason, excerpt }) => (
            <Notice
              key={line}
              tone="warning"
              text={[t(`questions.problems.${reason}`, { line }), excerpt].join('\n')}
            />
          ))}
        </Stack>
      }
      renderItem={({ item }) => (
        <Panel>
          <Text variant="caption">{t(`questions.kinds.${item.kind}`)}</Text>
          <QuestionView workspaceId={workspaceId} question={item} />
        </Panel>
      )}
    />
  );
}

/** Takes typed questions through a preview into the bank. The text stays on the device until it is imported. */
export function ImportQuestions({
  workspaceId,
  onImported,
}: {
  workspaceId: string;
  onImported: (questionIds: string[]) => void;
}) {
  const t = useTranslate();
  const client = useApiClient();
  const { filePicker } = useAdapters();
  const { showToast } = useFeedback();
  const importQuestions = useApiWrite('questions.import');
  const { isLoaded, draft, updateDraft, clearDraft } = useDraft(`questions:${workspaceId}`, EMPTY_DRAFT);
  const [preview, setPreview] = useState<Preview | null>(null);

  async function chooseFile() {
    const [file] = await filePicker.chooseDocuments(['text/plain']);
    if (!file) return;
    if (file.sizeBytes > MAX_QUESTION_FILE_BYTES) throw new UserFacingError({ key: 'questions.notText' });
    const base64 = await readAsBase64(file.uri, { key: 'questions.notText' });
    const { text } = await client.callRoute('questions.decodeFile', { workspaceId, base64 });
    await updateDraft({ text: draft.text.trim() === '' ? text : `${draft.text}\n\n${text}` });
  }

  async function loadPreview() {
    setPreview(await client.callRoute('questions.previewImport', { workspaceId, text: draft.text }));
  }

  async function confirmImport() {
    const { ids } = await importQuestions({ workspaceId, ...draft });
    await clearDraft();
    showToast(t('questions.imported', { count: ids.length }));
    onImported(ids);
  }

  if (!isLoaded) return null;
  if (preview) {
    const count = preview.questions.length;
    return (
      <>
        <PreviewList workspaceId={workspaceId} preview={preview} />
        <Footer>
          <Row>
            <Button variant="secondary" label={t('questions.editText')} onPress={() => setPreview(null)} />
            <Stack fills>
              <Button
                label={t('questions.import', { count })}
                isDisabled={count === 0}
                onPress={confirmImport}
              />
            </Stack>
          </Row>
        </Footer>
      </>
    );
  }
  return (
    <>
      <ScrollBody gap="lg">
        <TextInput
          multiline
          label={t('questions.pasteLabel')}
          hint={t('questions.pasteHint')}
          autoCorrect={false}
          style={TEXT_STYLE}
          value={draft.text}
          onChangeText={(text) => void updateDraft({ text })}
        />
        <Button variant="secondary" icon={FileUp} label={t('questions.chooseFile')} onPress={chooseFile} />
        <TagInputs
          workspaceId={workspaceId}
          subject={{ value: draft.subject, onChange: (subject) => void updateDraft({ subject }) }}
          chapter={{ value: draft.chapter, onChange: (chapter) => void updateDraft({ chapter }) }}
        />
      </ScrollBody>
      <Footer>
        <Button label={t('questions.preview')} isDisabled={draft.text.trim() === ''} onPress={loadPreview} />
      </Footer>
    </>
  );
}
