import type { StudentProfile } from '@tuition/core/home';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslate } from '../../i18n';
import { Notice } from '../../ui';
import { ExpiredNotice } from '../batches';

/** Says why a running batch of the student has no classes or work on Home. */
export function EnrolmentNotices({ profile }: { profile: StudentProfile }) {
  const t = useTranslate();
  return profile.batches.map((batch) => {
    if (batch.status === 'pending')
      return (
        <Notice key={batch.id} icon={Hourglass} text={t('home.pendingNotice', { batch: batch.title })} />
      );
    if (batch.status === 'expired' && !batch.isArchived)
      return <ExpiredNotice key={batch.id} student={profile} batch={batch} />;
    return null;
  });
}
