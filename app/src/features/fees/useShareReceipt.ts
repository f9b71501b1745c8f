import type { StudentParams } from '@tuition/core/common';
import { buildReceiptFileName } from '@tuition/core/fees';
import { useShareDownload } from '../../offline';

export function useShareReceipt({ workspaceId, studentId }: StudentParams) {
  const shareDownload = useShareDownload();
  return (paymentId: string, receiptNumber: string) =>
    shareDownload(
      'fees.downloadReceipt',
      { workspaceId, studentId, paymentId },
      { name: buildReceiptFileName(receiptNumber), mime: 'application/pdf' },
    );
}
