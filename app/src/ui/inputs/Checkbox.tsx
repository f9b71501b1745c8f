import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Stack } from '../layout';
import { Text } from '../Text';
import { createStyles, spacing } from '../theme';
import { Touchable } from '../Touchable';

export function Checkbox({
  label,
  hint,
  value,
  onChange,
}: {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon icon={Check} color="onBrand" size={18} />}
      </View>
      <Stack fills gap="none">
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
