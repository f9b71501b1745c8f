import { formatRupees } from '@tuition/core/common';
import type { LedgerEntry } from '@tuition/core/fees';
import { useTranslate } from '../../i18n';
import { Badge, Text, TrailingGroup } from '../../ui';

/** A figure at the end of a row. It never wraps: the row's title gives way. */
export function Amount({ amountInr, isCancelled }: { amountInr: number; isCancelled?: boolean }) {
  return (
    <Text
      variant="strong"
      color={isCancelled ? 'muted' : 'text'}
      style={{ flexShrink: 0, textDecorationLine: isCancelled ? 'line-through' : 'none' }}
    >
      {formatRupees(amountInr)}
    </Text>
  );
}

/** A reversal is struck out with its entry, so that the amounts left standing add up. */
export function EntryAmount({ entry }: { entry: LedgerEntry }) {
  const t = useTranslate();
  return (
    <TrailingGroup gap="none">
      <Amount amountInr={entry.amountInr} isCancelled={entry.isReversed || entry.kind === 'reversal'} />
      {entry.isReversed && <Badge label={t('fees.statement.reversed')} />}
    </TrailingGroup>
  );
}
