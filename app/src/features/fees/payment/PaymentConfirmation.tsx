import { formatRupees, type StudentParams } from '@tuition/core/common';
import type { RecordedPayment } from '@tuition/core/fees';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useFormat, useTranslate } from '../../../i18n';
import { Button, Icon, Notice, Stack, Text } from '../../../ui';
import { useShareReceipt } from '../useShareReceipt';

interface PaymentConfirmationProps {
  params: StudentParams;
  payment: RecordedPayment & { amountInr: number };
  onClose: () => void;
}

export function PaymentConfirmation({ params, payment, onClose }: PaymentConfirmationProps) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const shareReceipt = useShareReceipt(params);
  return (
    <>
      <Stack role="status" gap="xs" align="center">
        <Icon icon={CircleCheck} color="success" size={48} />
        <Text variant="display" align="center">
          {t('fees.payment.recorded', { amount: formatRupees(payment.amountInr) })}
        </Text>
        <Text color="muted">{t('fees.receiptTitle', { number: payment.receiptNumber })}</Text>
      </Stack>
      {payment.extensions.map(({ enrolmentId, validUntil, isActive }) => (
        <Notice
          key={enrolmentId}
          tone={isActive ? 'success' : 'warning'}
          text={t(isActive ? 'fees.payment.extended' : 'fees.payment.extendedWithoutRoom', {
            date: formatDate(validUntil),
          })}
        />
      ))}
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon={Share2}
          label={t('fees.payment.shareReceipt')}
          onPress={() => shareReceipt(payment.id, payment.receiptNumber)}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </Stack>
    </>
  );
}
