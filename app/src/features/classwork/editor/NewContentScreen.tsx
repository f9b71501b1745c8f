import { useState } from 'react';
import { useApiWrite } from '../../../api';
import { useFormat, useTranslate } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { Notice, Screen, useFeedback } from '../../../ui';
import { ContentForm, type SavedContentFields } from './ContentForm';
import { buildNextDayValues, NEW_CONTENT_VALUES, type ContentFormValues } from './formValues';

const PAPER_TEST_VALUES: ContentFormValues = {
  ...NEW_CONTENT_VALUES,
  type: 'test',
  answerMode: 'paper',
  maxMarks: '25',
};

export default function NewContentScreen({ params: { preset, ...params } }: ScreenProps<'NewContent'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const { showToast } = useFeedback();
  const createContent = useApiWrite('content.create');
  const [scheduledSeries, setScheduledSeries] = useState<SavedContentFields[]>([]);
  const lastScheduled = scheduledSeries.at(-1);
  const firstValues = preset === 'paperTest' ? PAPER_TEST_VALUES : NEW_CONTENT_VALUES;

  async function saveContent(fields: SavedContentFields, addsNextDay: boolean) {
    const { id: contentId } = await createContent({ ...params, ...fields });
    if (addsNextDay) return setScheduledSeries([...scheduledSeries, fields]);
    showToast(t(`content.savedMessages.${fields.state}`));
    const awaitsMarks =
      fields.type !== 'material' && fields.answerMode === 'paper' && fields.state === 'published';
    if (awaitsMarks) navigation.replace('MarksGrid', { ...params, contentId });
    else navigation.goBack();
  }

  const seriesText = scheduledSeries
    .map(({ title, publishAt }) =>
      t('content.scheduledFor', { title, time: publishAt ? formatDateTime(publishAt) : '' }),
    )
    .join('\n');
  const examInvitation = (
    <Notice
      text={t('exams.invitation')}
      action={{ label: t('exams.setQuestions'), onPress: () => navigation.replace('NewExam', params) }}
    />
  );
  return (
    <Screen width="narrow" title={t('content.create')}>
      <ContentForm
        key={scheduledSeries.length}
        params={params}
        defaultValues={lastScheduled ? buildNextDayValues(lastScheduled) : firstValues}
        header={lastScheduled ? <Notice tone="success" text={seriesText} /> : !preset && examInvitation}
        onSubmit={saveContent}
      />
    </Screen>
  );
}
