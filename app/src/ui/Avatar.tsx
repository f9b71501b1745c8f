import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, getBatchColor, RADIUS } from './theme';

function getInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, styles.person]}>
      <Text variant="heading" color="muted" allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

export function BatchAvatar({ subject, colorIndex }: { subject: string; colorIndex: number }) {
  return (
    <View aria-hidden style={[useStyles().frame, { backgroundColor: getBatchColor(colorIndex) }]}>
      <Text variant="heading" color="onBar" allowFontScaling={false}>
        {getInitial(subject)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { width: 40, height: 40, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
  person: { borderRadius: 20, backgroundColor: colors.mutedTint },
}));
