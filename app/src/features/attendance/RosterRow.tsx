import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslate } from '../../i18n';
import { Avatar, createStyles, Icon, Row, spacing, Stack, Text, Touchable } from '../../ui';

interface RosterRowProps {
  name: string;
  isPresent: boolean;
  onToggle: () => void;
}

export function RosterRow({ name, isPresent, onToggle }: RosterRowProps) {
  const t = useTranslate();
  const styles = useStyles();
  const tone = isPresent ? 'success' : 'danger';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPresent}
      onPress={onToggle}
      style={[styles.row, !isPresent && styles.absentRow]}
    >
      <Avatar name={name} />
      <Stack fills>
        <Text variant="strong">{name}</Text>
      </Stack>
      <Row gap="xs">
        <Text variant="label" color={tone}>
          {t(isPresent ? 'attendance.present' : 'attendance.absent')}
        </Text>
        <Icon icon={isPresent ? Check : X} color={tone} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  absentRow: { backgroundColor: colors.dangerTint },
}));
