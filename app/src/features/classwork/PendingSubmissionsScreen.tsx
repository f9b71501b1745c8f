import CheckCheck from 'lucide-react-native/icons/check-check';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { DataList, Screen } from '../../ui';
import { PendingSubmissionRow } from './PendingSubmissionRow';

export default function PendingSubmissionsScreen({ params }: ScreenProps<'PendingSubmissions'>) {
  const t = useTranslate();
  const query = usePagedQuery('submissions.listPending', params);
  return (
    <Screen width="narrow" title={t('submissions.pendingTitle')}>
      <DataList
        query={query}
        empty={{
          icon: CheckCheck,
          title: t('submissions.noPendingTitle'),
          message: t('submissions.noPendingMessage'),
        }}
        renderRow={(submission) => <PendingSubmissionRow submission={submission} />}
      />
    </Screen>
  );
}
