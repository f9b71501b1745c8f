import { formatRupees } from '@tuition/core/common';
import type { Statement } from '@tuition/core/fees';
import type { ReactNode } from 'react';
import { useFormat, useTranslate } from '../../../i18n';
import { Panel, Stack, Text } from '../../../ui';

/** What a student owes or has paid ahead. `children` are its buttons. */
export function BalancePanel({ statement, children }: { statement: Statement; children: ReactNode }) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { balanceInr, creditInr, owingSince } = statement;
  const hasCredit = creditInr > 0;
  return (
    <Panel>
      <Stack gap="none">
        <Text variant="caption">{t(hasCredit ? 'fees.statement.advance' : 'fees.statement.balanceDue')}</Text>
        <Text variant="display">{formatRupees(hasCredit ? creditInr : balanceInr)}</Text>
        {owingSince ? (
          <Text variant="label" color="danger">
            {t('fees.since', { date: formatDate(owingSince) })}
          </Text>
        ) : (
          <Text variant="label" color="success">
            {t(hasCredit ? 'fees.statement.advanceHint' : 'fees.statement.nothingDue')}
          </Text>
        )}
      </Stack>
      {children}
    </Panel>
  );
}
