import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { QueryView, Screen, ScrollBody, Section } from '../../ui';
import { ContentDetails } from './ContentDetails';
import { StudentWork } from './StudentWork';

export default function StudentContentScreen({ params }: ScreenProps<'StudentContent'>) {
  const t = useTranslate();
  const query = useApiQuery('content.getForStudent', params);
  return (
    <Screen width="narrow" title={t(query.data ? `content.types.${query.data.type}` : 'content.title')}>
      <QueryView query={query}>
        {(content) => (
          <ScrollBody>
            <ContentDetails workspaceId={params.workspaceId} content={content} />
            {content.type !== 'material' && (
              <Section title={t('submissions.yourWork')}>
                <StudentWork params={params} content={content} />
              </Section>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
