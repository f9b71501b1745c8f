import type { LimitName } from '@tuition/core/plans';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { ProgressBar } from '../../ui';
import { formatAmount } from './formatAmount';

/** Shows `usedAmount` against one limit of the current workspace's plan. */
export function UsageBar({ limitName, usedAmount }: { limitName: LimitName; usedAmount: number }) {
  const t = useTranslate();
  const limit = PLAN_LIMITS[useWorkspace().plan][limitName];
  const amounts = { used: formatAmount(limitName, usedAmount), limit: formatAmount(limitName, limit) };
  return (
    <ProgressBar
      label={t(`plans.limits.${limitName}`)}
      fraction={usedAmount / Math.max(1, limit)}
      valueText={limit + usedAmount === 0 ? t('plans.notIncluded') : t('plans.usageValue', amounts)}
      tone={usedAmount >= limit ? 'danger' : 'brand'}
    />
  );
}
