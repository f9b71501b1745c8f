import { ActivityIndicator, View } from 'react-native';
import {
  createStyles,
  Icon,
  MAX_BAR_LABEL_SCALE,
  RADIUS,
  spacing,
  Text,
  Touchable,
  useAction,
  useColors,
  type IconComponent,
} from '../../../ui';

interface ControlButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => unknown;
  isOn?: boolean;
  /** Set when `label` stays the same in both states, so that a screen reader announces the state. */
  isSwitch?: boolean;
  isDestructive?: boolean;
}

export function ControlButton({
  label,
  icon,
  onPress,
  isOn = false,
  isSwitch,
  isDestructive,
}: ControlButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { isPending, runAction } = useAction(onPress);
  const iconColor = isOn || isDestructive ? 'onBrand' : 'text';
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? isOn : undefined}
      aria-busy={isPending}
      onPress={runAction}
      style={styles.button}
    >
      <View style={[styles.iconFrame, isOn && styles.activeFrame, isDestructive && styles.destructiveFrame]}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon icon={icon} color={iconColor} size={22} />
        )}
      </View>
      <Text variant="micro" align="center" maxFontSizeMultiplier={MAX_BAR_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { flex: 1, maxWidth: 104, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconFrame: {
    width: 52,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.mutedTint,
  },
  activeFrame: { backgroundColor: colors.success },
  destructiveFrame: { backgroundColor: colors.danger },
}));
