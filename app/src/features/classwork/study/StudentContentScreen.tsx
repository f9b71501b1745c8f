import { buildRecipientPath } from '@tuition/core/notifications';
import { useEffect } from 'react';
import { useApiQuery, type RouteOutput } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, Footer, Notice, Screen, ScrollBody, Section } from '../../../ui';
import { useMarkPathRead } from '../../notifications';
import { DraftQueryView } from '../../offline';
import { useSiblings } from '../../students';
import { ContentDetails } from '../ContentDetails';
import { StudentWork } from './StudentWork';
import { buildWorkDraftName, useStudentWork } from './useStudentWork';

function StudentContent({
  params,
  content,
}: ScreenProps<'StudentContent'> & { content: RouteOutput<'content.getForStudent'> }) {
  const t = useTranslate();
  const work = useStudentWork(params, content);
  const { submission, answerMode } = content;
  const hasWorkSection =
    work.acceptsWork || submission !== null || work.hasDraft || work.unsentItem !== undefined;
  const isReturned = submission?.status === 'returned';
  return (
    <>
      <ScrollBody>
        <ContentDetails workspaceId={params.workspaceId} content={content} />
        {answerMode === 'paper' && !submission && <Notice text={t('submissions.paperNotice')} />}
        {work.isLoaded && hasWorkSection && (
          <Section title={t(answerMode === 'paper' ? 'marks.title' : 'submissions.yourWork')}>
            <StudentWork workspaceId={params.workspaceId} submission={submission} work={work} />
          </Section>
        )}
      </ScrollBody>
      {work.isLoaded && work.acceptsWork && !work.unsentItem && (
        <Footer>
          {submission && !work.isEditing ? (
            <Button
              variant={isReturned ? 'primary' : 'secondary'}
              label={t(isReturned ? 'submissions.correctWork' : 'submissions.resubmit')}
              onPress={() => work.updateDraft({ text: submission.text, attachments: submission.files })}
            />
          ) : (
            <Button label={t('submissions.submit')} onPress={work.submitDraft} />
          )}
        </Footer>
      )}
    </>
  );
}

export default function StudentContentScreen({ params }: ScreenProps<'StudentContent'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useApiQuery('content.getForStudent', params);
  const { workspaceId, studentId, batchId, contentId } = params;
  const sibling = useSiblings().findSibling(studentId);
  useMarkPathRead(buildRecipientPath(workspaceId, studentId, `/batches/${batchId}/content/${contentId}`));

  // A notification or a mark that an earlier release stored links here for a test too.
  const hasQuestions = query.data?.answerMode === 'questions';
  useEffect(() => {
    if (hasQuestions) navigation.replace('StudentExam', params);
  }, [hasQuestions, navigation, params]);

  return (
    <Screen
      width="narrow"
      title={t(query.data ? `content.types.${query.data.type}` : 'content.title')}
      subtitle={sibling?.name}
    >
      <DraftQueryView query={query} draftName={buildWorkDraftName(params)}>
        {(content) => <StudentContent params={params} content={content} />}
      </DraftQueryView>
    </Screen>
  );
}
