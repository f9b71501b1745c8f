import { formatRupees, type StudentParams } from '@tuition/core/common';
import { Linking, Platform } from 'react-native';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { Button } from '../../ui';
import { usePaymentWrite } from './usePaymentWrite';

/** App Review can reject a Pay button for classes, so on iOS a link is only shared outside the app. */
export function useCanPayOnline(workspaceId: string): boolean {
  const isEnabled = Platform.OS !== 'ios';
  return (
    useApiQuery('paymentLinks.getAvailability', { workspaceId }, { isEnabled }).data?.isAvailable ?? false
  );
}

/** Opens the student's own payment page. */
export function PayButton({ params, amountInr }: { params: StudentParams; amountInr: number }) {
  const t = useTranslate();
  const createLink = usePaymentWrite('paymentLinks.create');
  return (
    <Button
      label={t('paymentLinks.payNow', { amount: formatRupees(amountInr) })}
      onPress={async () => Linking.openURL((await createLink(params)).url)}
    />
  );
}
