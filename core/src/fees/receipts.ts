/** Returns the year in whose April the financial year of `date` began. */
export function getFinancialYear(date: string): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) < '04-01' ? year - 1 : year;
}

/** Formats a receipt number such as `2026-27/0042`. */
export function formatReceiptNumber(financialYear: number, sequence: number): string {
  return `${financialYear}-${String(financialYear + 1).slice(2)}/${String(sequence).padStart(4, '0')}`;
}

export function buildReceiptFileName(receiptNumber: string): string {
  return `receipt-${receiptNumber.replace('/', '-')}.pdf`;
}
