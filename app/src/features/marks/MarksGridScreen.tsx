import { areMarksInRange } from '@tuition/core/classwork';
import { marksSchema } from '@tuition/core/common';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useApiQuery, useApiWrite, usePagedQuery, UserFacingError, type PageItem } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useDraft } from '../../offline';
import {
  BareTextInput,
  Button,
  createStyles,
  DataList,
  Footer,
  ListRow,
  QueryView,
  Row,
  Screen,
  spacing,
  Text,
  useFeedback,
} from '../../ui';

const PAGE_SIZE = 200;
const EMPTY_DRAFT: Record<string, string> = {};

function isValidEntry(text: string, maxMarks: number): boolean {
  return text.trim() === '' || areMarksInRange(marksSchema.safeParse(text).data ?? null, maxMarks);
}

export default function MarksGridScreen({ params }: ScreenProps<'MarksGrid'>) {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const contentQuery = useApiQuery('content.get', params);
  const rosterQuery = usePagedQuery('submissions.list', { ...params, limit: PAGE_SIZE });
  const recordMarks = useApiWrite('marks.record');
  // The typed text by student id. It survives a phone call or a closed app halfway through the pile.
  const { isLoaded, draft, updateDraft, clearDraft } = useDraft(`marks:${params.contentId}`, EMPTY_DRAFT);
  const [inputsByStudentId] = useState(() => new Map<string, { focus: () => void } | null>());
  const rows = rosterQuery.data?.items ?? [];
  const maximum = contentQuery.data?.maxMarks ?? 0;
  const entries = Object.entries(draft).map(([studentId, marks]) => ({ studentId, marks }));

  function focusNextInput(studentId: string) {
    const nextRow = rows[rows.findIndex(({ id }) => id === studentId) + 1];
    if (nextRow) inputsByStudentId.get(nextRow.id)?.focus();
  }

  async function saveMarks() {
    const invalidRow = rows.find(({ id }) => !isValidEntry(draft[id] ?? '', maximum));
    if (invalidRow)
      throw new UserFacingError({ key: 'marks.fixEntries', params: { name: invalidRow.studentName } });
    await recordMarks({ ...params, entries });
    await clearDraft();
    showToast(t('marks.saved'));
    navigation.goBack();
  }

  function renderRow({ id, studentName, submission }: PageItem<'submissions.list'>) {
    const text = draft[id] ?? String(submission?.marks ?? '');
    const isInvalid = !isValidEntry(text, maximum);
    const input = (
      <Row style={styles.entry}>
        <BareTextInput
          // Rows are recycled, and the focus must not pass to another student with them.
          key={id}
          ref={(instance) => void inputsByStudentId.set(id, instance)}
          selectTextOnFocus
          inputMode="decimal"
          enterKeyHint="next"
          submitBehavior="submit"
          maxLength={8}
          label={t('marks.marksOf', { name: studentName })}
          value={text}
          isInvalid={isInvalid}
          onChangeText={(typed) => void updateDraft({ [id]: typed })}
          onSubmitEditing={() => focusNextInput(id)}
          style={styles.input}
        />
        <Text color="muted">{t('submissions.outOf', { maximum })}</Text>
      </Row>
    );
    return (
      <ListRow title={studentName} controls={input}>
        {isInvalid && (
          <Text role="alert" variant="label" color="danger">
            {t(marksSchema.safeParse(text).success ? 'submissions.marksRange' : 'validation.marks', {
              maximum,
            })}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <Screen width="narrow" title={t('marks.enter')} subtitle={contentQuery.data?.title}>
      <QueryView query={contentQuery}>
        {() =>
          isLoaded && (
            <>
              <DataList
                query={rosterQuery}
                header={<Text variant="caption">{t('marks.gridHint')}</Text>}
                empty={{
                  icon: Users,
                  title: t('marks.noStudentsTitle'),
                  message: t('marks.noStudentsMessage'),
                }}
                renderRow={renderRow}
              />
              <Footer>
                {entries.length > 0 && (
                  <Text variant="label" color="warning" align="center">
                    {t('marks.unsavedCount', { count: entries.length })}
                  </Text>
                )}
                <Button
                  label={t('submissions.saveMarks')}
                  isDisabled={entries.length === 0}
                  onPress={saveMarks}
                />
              </Footer>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  entry: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
  input: { width: 76, textAlign: 'right' },
}));
