import { useEffect, useEffectEvent, useRef, useSyncExternalStore, type ComponentRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the hint or the error below a field. */
const FIELD_BOTTOM_MARGIN = 32;

export type ScrollViewInstance = ComponentRef<typeof ScrollView>;

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** It is always 0 in a browser, which resizes the page instead. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}

function scrollToFocusedField(scrollView: ScrollViewInstance | null | undefined): void {
  if (!scrollView || !Keyboard.isVisible()) return;
  const field = TextInput.State.currentlyFocusedInput();
  const content = scrollView.getInnerViewRef();
  const viewport = scrollView.getNativeScrollRef()?.getBoundingClientRect();
  if (!field || !viewport || !content?.contains(field)) return;

  const { top, bottom } = field.getBoundingClientRect();
  // A field that is taller than the viewport keeps its top in view.
  const distance = Math.min(bottom + FIELD_BOTTOM_MARGIN - viewport.bottom, top - viewport.top);
  if (distance > 0) scrollView.scrollTo({ y: viewport.top - content.getBoundingClientRect().top + distance });
}

/** Keeps the focused field in view when the keyboard shrinks a scroll view. Returns that view's `onLayout`. */
export function useScrollToFocusedField(
  getScrollView: () => ScrollViewInstance | null | undefined,
): () => void {
  // iOS shrinks the view before this event, and Android after it.
  const handleKeyboardShown = useEffectEvent(() => scrollToFocusedField(getScrollView()));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);
  return () => scrollToFocusedField(getScrollView());
}

/** The props of a `ScrollView` that holds text fields. */
export function useFieldScrollProps() {
  const ref = useRef<ScrollViewInstance>(null);
  const onLayout = useScrollToFocusedField(() => ref.current);
  return { ref, onLayout, keyboardShouldPersistTaps: 'handled' } as const;
}
