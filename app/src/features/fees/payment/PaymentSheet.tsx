import type { Payer, RecordedPayment } from '@tuition/core/fees';
import { useState } from 'react';
import { useTranslate } from '../../../i18n';
import { useWorkspace } from '../../../session';
import { Button, Row, Sheet } from '../../../ui';
import { PaymentLinkOutcome, usePaymentLinks, type LinkOutcome } from '../../paymentLinks';
import { PaymentConfirmation } from './PaymentConfirmation';
import { PaymentForm } from './PaymentForm';

export interface PaymentRequest {
  payer: Payer;
  /** The amount that the form starts with. */
  amountInr: number;
  feeRecordId?: string;
  /** When given, the sheet starts with it in place of the form. */
  linkOutcome?: LinkOutcome;
}

interface PaymentSheetProps {
  request: PaymentRequest;
  onClose: () => void;
  /** Adds a button that leads to the statement. */
  onOpenStatement?: (payer: Payer) => void;
}

/** Takes a student's payment, by hand or by link. Its steps share one sheet, as iOS shows one modal at a time. */
export function PaymentSheet({ request, onClose, onOpenStatement }: PaymentSheetProps) {
  const t = useTranslate();
  const { payer, amountInr, feeRecordId } = request;
  const params = { workspaceId: useWorkspace().workspaceId, studentId: payer.studentId };
  const { requestLink } = usePaymentLinks();
  const [linkOutcome, setLinkOutcome] = useState(request.linkOutcome);
  const [payment, setPayment] = useState<RecordedPayment & { amountInr: number }>();

  function openStatement() {
    onClose();
    onOpenStatement?.(payer);
  }

  function renderStep() {
    if (payment) return <PaymentConfirmation params={params} payment={payment} onClose={onClose} />;
    if (linkOutcome) {
      return (
        <PaymentLinkOutcome
          payer={payer}
          amountInr={amountInr}
          outcome={linkOutcome}
          onRecordCash={() => setLinkOutcome(undefined)}
          onClose={onClose}
        />
      );
    }
    return (
      <>
        <PaymentForm
          params={params}
          amountInr={amountInr}
          feeRecordId={feeRecordId}
          onRecorded={setPayment}
        />
        <Row wraps justify="space-around">
          <Button
            variant="text"
            label={t('paymentLinks.send')}
            onPress={async () => setLinkOutcome(await requestLink(payer))}
          />
          {onOpenStatement && (
            <Button variant="text" label={t('fees.statement.title')} onPress={openStatement} />
          )}
        </Row>
      </>
    );
  }

  return (
    <Sheet title={payer.studentName} onClose={onClose}>
      {renderStep()}
    </Sheet>
  );
}
