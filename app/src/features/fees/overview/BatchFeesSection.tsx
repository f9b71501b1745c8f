import type { BatchParams } from '@tuition/core/common';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslate } from '../../../i18n';
import { Button, Row } from '../../../ui';
import { usePaymentWrite } from '../../paymentLinks';
import { ChargeSheet } from '../ChargeSheet';
import { MonthRecordList } from './MonthRecordList';

export default function BatchFeesSection({ params: { workspaceId, batchId } }: { params: BatchParams }) {
  const t = useTranslate();
  const addBatchCharge = usePaymentWrite('fees.addBatchCharge');
  const [isCharging, setIsCharging] = useState(false);
  return (
    <>
      <MonthRecordList batchId={batchId}>
        <Row justify="flex-end">
          <Button
            variant="text"
            icon={Plus}
            label={t('fees.charge.addForBatch')}
            onPress={() => setIsCharging(true)}
          />
        </Row>
      </MonthRecordList>
      {isCharging && (
        <ChargeSheet
          notice={t('fees.charge.batchHint')}
          onSave={(charge) => addBatchCharge({ workspaceId, batchId, ...charge })}
          onClose={() => setIsCharging(false)}
        />
      )}
    </>
  );
}
