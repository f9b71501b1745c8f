import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from './theme';

const BASE_STYLE = { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE };
const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.5 };

/** The base of everything tappable: a full-size target that shows it was pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [BASE_STYLE, style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
    />
  );
}
