import { View } from 'react-native';
import { Text } from './Text';
import { spacing, useColors, type Tone } from './theme';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={{
        maxWidth: '100%',
        backgroundColor,
        borderRadius: 4,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
      }}
    >
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}
