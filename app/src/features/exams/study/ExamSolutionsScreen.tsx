import { useState } from 'react';
import { useApiQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { QueryView, Screen } from '../../../ui';
import { MarkedAnswer } from './answerViews';
import { QuestionPager } from './QuestionPager';

export default function ExamSolutionsScreen({ params }: ScreenProps<'ExamSolutions'>) {
  const t = useTranslate();
  const query = useApiQuery('exams.getForStudent', params);
  const [position, setPosition] = useState(0);
  return (
    <Screen width="narrow" title={t('exams.solutions')} subtitle={query.data?.title}>
      <QueryView query={query}>
        {(exam) => (
          <QuestionPager
            params={params}
            exam={exam}
            position={position}
            onPositionChange={setPosition}
            getStates={(index) => [exam.result?.outcomes[index] ?? 'blank']}
            renderAnswer={(shown) => (
              <MarkedAnswer
                {...shown}
                params={params}
                value={exam.attempt?.answers[shown.question.index]?.value ?? ''}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
