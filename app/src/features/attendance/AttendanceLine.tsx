import {
  buildTotalsParams,
  formatAttendancePercentage,
  isAttendanceLow,
  type AttendanceTotals,
} from '@tuition/core/attendance';
import type { ReactNode } from 'react';
import { useTranslate } from '../../i18n';
import { createStyles, Row, spacing, Stack, Text } from '../../ui';

export function PercentageText({ totals }: { totals: AttendanceTotals }) {
  return (
    <Text variant="heading" color={isAttendanceLow(totals) ? 'danger' : 'text'}>
      {formatAttendancePercentage(totals)}
    </Text>
  );
}

/** A student's or a batch's name with its totals, above the marks that are given as `children`. */
export function AttendanceLine({
  title,
  totals,
  children,
}: {
  title: string;
  totals: AttendanceTotals;
  children: ReactNode;
}) {
  const t = useTranslate();
  return (
    <Stack gap="xs" style={useStyles().line}>
      <Row>
        <Stack fills gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{t('attendance.classesAttended', buildTotalsParams(totals))}</Text>
        </Stack>
        <PercentageText totals={totals} />
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.surface },
}));
