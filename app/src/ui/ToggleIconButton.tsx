import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { createStyles, RADIUS, spacing } from './theme';
import { Touchable } from './Touchable';

interface ToggleIconButtonProps {
  /** `radio` when the toolbar has one selected button at a time. */
  role: 'radio' | 'checkbox';
  icon: IconComponent;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A toolbar button that stays filled while it is selected. */
export function ToggleIconButton({ role, icon, label, isSelected, onPress }: ToggleIconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        <Icon icon={icon} color={isSelected ? 'onBrand' : 'text'} size={22} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  face: { padding: spacing.sm, borderRadius: RADIUS },
  selectedFace: { backgroundColor: colors.brand },
}));
