import type { Payer } from '@tuition/core/fees';
import { useTranslate } from '../../../i18n';
import { Button } from '../../../ui';

export function RecordPaymentButton({ payer, onPress }: { payer: Payer; onPress: () => void }) {
  const t = useTranslate();
  return (
    <Button
      variant="secondary"
      label={t('fees.payment.record')}
      accessibleLabel={t('fees.dues.recordFor', { name: payer.studentName })}
      onPress={onPress}
    />
  );
}
