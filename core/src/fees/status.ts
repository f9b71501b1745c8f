export type FeeStatus = 'due' | 'partial' | 'paid';

export function getFeeStatus(record: { dueInr: number; paidInr: number }): FeeStatus {
  if (record.paidInr >= record.dueInr) return 'paid';
  return record.paidInr > 0 ? 'partial' : 'due';
}
