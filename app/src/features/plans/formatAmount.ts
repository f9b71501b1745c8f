import { formatInteger } from '@tuition/core/common';
import { formatFileSize } from '@tuition/core/files';
import type { LimitName } from '@tuition/core/plans';

export function formatAmount(limitName: LimitName, amount: number): string {
  return limitName === 'storageBytes' ? formatFileSize(amount) : formatInteger(amount);
}
