import { formatRupees } from '@tuition/core/common';
import type { Payer } from '@tuition/core/fees';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Button, ErrorNotice, Panel, Row, Text, useSharing } from '../../ui';
import { usePaymentLinks, type LinkOutcome } from './usePaymentLinks';

interface PaymentLinkOutcomeProps {
  payer: Payer;
  /** What a reminder asks for when there is no link. */
  amountInr: number;
  outcome: LinkOutcome;
  onRecordCash: () => void;
  onClose: () => void;
}

/** A sheet's content: the ways to send a new link, or why none could be made. */
export function PaymentLinkOutcome({
  payer,
  amountInr,
  outcome,
  onRecordCash,
  onClose,
}: PaymentLinkOutcomeProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const { copyText, shareText } = useSharing();
  const { buildMessage, openWhatsApp } = usePaymentLinks();

  function openSettings() {
    onClose();
    navigation.navigate('PaymentSettings', { workspaceId });
  }

  if ('error' in outcome) {
    return (
      <>
        <ErrorNotice error={outcome.error} />
        <Button label={t('paymentLinks.recordCashInstead')} onPress={onRecordCash} />
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('paymentLinks.remindWithoutLink')}
          onPress={() => openWhatsApp(payer, { amountInr })}
        />
        {hasPermission('workspace.manage') && (
          <Button variant="text" label={t('paymentLinks.settings.title')} onPress={openSettings} />
        )}
      </>
    );
  }
  const { link } = outcome;
  return (
    <>
      <Text color="muted">{t('paymentLinks.linkHint', { amount: formatRupees(link.amountInr) })}</Text>
      <Panel>
        <Text selectable>{link.url}</Text>
      </Panel>
      <Button
        icon={MessageCircle}
        label={t('paymentLinks.sendOnWhatsApp')}
        onPress={() => openWhatsApp(payer, link)}
      />
      <Row wraps justify="space-around">
        <Button
          variant="text"
          icon={Copy}
          label={t('paymentLinks.copyLink')}
          onPress={() => copyText(link.url)}
        />
        <Button
          variant="text"
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareText(buildMessage(payer, link))}
        />
      </Row>
    </>
  );
}
