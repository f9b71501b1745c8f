import { formatRupees } from '@tuition/core/common';
import type { StudentProfile } from '@tuition/core/home';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { joinDetails, Notice } from '../../../ui';

/** One notice for each institute that is owed money, because each is paid separately. */
export function FeesOwedNotice({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return profiles
    .filter(({ feeBalanceInr }) => feeBalanceInr > 0)
    .map(({ workspaceId, studentId, feeBalanceInr, batches }) => (
      <Notice
        key={studentId}
        tone="warning"
        icon={IndianRupee}
        text={joinDetails(
          t('fees.home.owed', { amount: formatRupees(feeBalanceInr) }),
          profiles.length > 1 && batches[0]?.workspaceName,
        )}
        action={{
          label: t('fees.home.view'),
          onPress: () => navigation.navigate('StudentFees', { workspaceId, studentId }),
        }}
      />
    ));
}
