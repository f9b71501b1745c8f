import { buildWhatsAppUrl, formatRupees } from '@tuition/core/common';
import type { Payer } from '@tuition/core/fees';
import { Linking } from 'react-native';
import type { RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { usePaymentWrite } from './usePaymentWrite';

type PaymentLink = RouteOutput<'paymentLinks.create'>;
type Reminder = Pick<PaymentLink, 'amountInr'> & Partial<PaymentLink>;
export type LinkOutcome = { link: PaymentLink } | { error: unknown };

export function usePaymentLinks() {
  const t = useTranslate();
  const { workspaceId, workspaceName } = useWorkspace();
  const createLink = usePaymentWrite('paymentLinks.create');

  function requestLink({ studentId }: Payer): Promise<LinkOutcome> {
    return createLink({ workspaceId, studentId }).then(
      (link) => ({ link }),
      (error: unknown) => ({ error }),
    );
  }

  function buildMessage({ studentName }: Payer, { url = '', amountInr }: Reminder): string {
    return t(url ? 'paymentLinks.message' : 'paymentLinks.messageWithoutLink', {
      url,
      amount: formatRupees(amountInr),
      student: studentName,
      institute: workspaceName,
    });
  }

  async function openWhatsApp(payer: Payer, reminder: Reminder): Promise<void> {
    await Linking.openURL(buildWhatsAppUrl(payer.phone, buildMessage(payer, reminder)));
  }
  return { requestLink, buildMessage, openWhatsApp };
}
