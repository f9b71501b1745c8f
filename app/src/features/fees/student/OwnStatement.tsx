import { formatRupees, type StudentParams } from '@tuition/core/common';
import type { LedgerEntry } from '@tuition/core/fees';
import { buildRecipientPath } from '@tuition/core/notifications';
import Download from 'lucide-react-native/icons/download';
import { useApiQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { IconButton, Notice, QueryView } from '../../../ui';
import { useMarkPathRead } from '../../notifications';
import { PayButton, useCanPayOnline } from '../../paymentLinks';
import { BalancePanel } from '../statement/BalancePanel';
import { StatementLists } from '../statement/StatementLists';
import { useShareReceipt } from '../useShareReceipt';

export function OwnStatement({ workspaceId, studentId }: StudentParams) {
  const t = useTranslate();
  const params = { workspaceId, studentId };
  const query = useApiQuery('fees.getOwnStatement', params);
  const canPayOnline = useCanPayOnline(workspaceId);
  const shareReceipt = useShareReceipt(params);
  useMarkPathRead(buildRecipientPath(workspaceId, studentId, '/fees'));

  function renderReceiptButton({ id, kind, receiptNumber }: LedgerEntry) {
    if (kind !== 'payment' || receiptNumber === null) return null;
    const label = t('fees.statement.downloadReceipt', { number: receiptNumber });
    return (
      <IconButton
        icon={Download}
        color="brand"
        label={label}
        onPress={() => shareReceipt(id, receiptNumber)}
      />
    );
  }

  return (
    <QueryView query={query}>
      {(statement) => {
        const { balanceInr, renewalInr, records, entries } = statement;
        const amountInr = balanceInr || renewalInr;
        return (
          <>
            <BalancePanel statement={statement}>
              {balanceInr === 0 && renewalInr > 0 && (
                <Notice text={t('fees.statement.renewal', { amount: formatRupees(renewalInr) })} />
              )}
              {canPayOnline && amountInr > 0 && <PayButton params={params} amountInr={amountInr} />}
            </BalancePanel>
            <StatementLists records={records} entries={entries} renderEntryControls={renderReceiptButton} />
          </>
        );
      }}
    </QueryView>
  );
}
