import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type Colors } from './theme';

/** Import each icon from `lucide-react-native/icons/<name>`: Metro does not tree-shake the package's index. */
export type IconComponent = LucideIcon;

export function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
}: {
  icon: IconComponent;
  color?: keyof Colors;
  size?: number;
}) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
}
