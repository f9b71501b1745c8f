import { formatRupees } from '@tuition/core/common';
import { sumBy } from 'es-toolkit';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { Notice } from '../../../ui';

export function FeesOwedNotice({ profiles }: { profiles: { feeBalanceInr: number }[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const balanceInr = sumBy(profiles, (profile) => profile.feeBalanceInr);
  if (balanceInr === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={IndianRupee}
      text={t('fees.home.owed', { amount: formatRupees(balanceInr) })}
      action={{
        label: t('fees.home.view'),
        onPress: () => navigation.navigate('StudentTabs', { screen: 'MyFees' }),
      }}
    />
  );
}
