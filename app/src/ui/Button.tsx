import { ActivityIndicator } from 'react-native';
import { useAction } from './feedback';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles, RADIUS, spacing, useColors, type Colors } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: IconComponent;
  /** May be async: the control then shows progress, ignores more taps, and reports a failure. */
  onPress: () => unknown;
  isDisabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibleLabel?: string;
}

const LABEL_COLORS = { primary: 'onBrand', secondary: 'brand', text: 'brand', danger: 'onBrand' } as const;

export function Button({
  label,
  icon,
  onPress,
  isDisabled,
  variant = 'primary',
  accessibleLabel,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isPending, runAction } = useAction(onPress);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, styles[variant]]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  isDisabled,
  color = 'muted',
}: Action & { icon: IconComponent; color?: keyof Colors }) {
  const styles = useStyles();
  const colors = useColors();
  const { isPending, runAction } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={runAction}
      style={styles.iconButton}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.brandTint },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
}));
