import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { createStyles, spacing } from './theme';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon icon={icon} color="brand" size={28} />
      </View>
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  iconFrame: { padding: 18, borderRadius: 32, backgroundColor: colors.brandTint },
}));
