import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef, type ComponentRef } from 'react';
import { AccessibilityInfo, Platform, type FocusEvent, type HostInstance, type Text } from 'react-native';

/**
 * In a browser, moves the focus to the title of a screen that opens, and back to the last focused control of a
 * screen that is uncovered. A phone's native stack does this itself.
 */
export function useScreenFocus() {
  const navigation = useContext(NavigationContext);
  const titleRef = useRef<ComponentRef<typeof Text>>(null);
  const lastFocusedRef = useRef<HostInstance>(null);

  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !navigation) return undefined;
    function moveFocus() {
      // The title keeps the focus when the control is no longer on the screen.
      for (const target of [titleRef.current, lastFocusedRef.current]) {
        if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
      }
    }
    if (navigation.isFocused()) moveFocus();
    return navigation.addListener('focus', moveFocus);
  }, [navigation]);

  function recordFocus(event: FocusEvent) {
    lastFocusedRef.current = event.target as HostInstance;
  }
  return { titleRef, recordFocus };
}
