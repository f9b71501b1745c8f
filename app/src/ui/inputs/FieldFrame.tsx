import type { ReactNode } from 'react';
import { useTranslate } from '../../i18n';
import { Stack } from '../layout';
import { Text } from '../Text';
import { createStyles, RADIUS, spacing, TOUCH_TARGET_SIZE } from '../theme';

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const t = useTranslate();
  return (
    <Stack gap="xs">
      <Text variant="label">{isOptional ? t('common.optionalLabel', { label }) : label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
}));
