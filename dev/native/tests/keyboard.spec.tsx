import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { render, renderHook } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import type { ComponentRef } from 'react';
import { Platform, TextInput, type HostInstance, type ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen, Sheet } from '../../../app/src/ui';
import { FeedbackProvider } from '../../../app/src/ui/FeedbackProvider';
import { useScrollToFocusedField } from '../../../app/src/ui/keyboard';
import { SAFE_AREA_INSETS, WINDOW } from './support/deviceMetrics';
import { fromPartial } from './support/fromPartial';
import { emitDeviceEvent, emitLayoutEvents, hasViewWithStyle } from './support/views';

type ScrollViewInstance = ComponentRef<typeof ScrollView>;
type ScrollViewElement = NonNullable<ReturnType<ScrollViewInstance['getNativeScrollRef']>>;
type Rectangle = ReturnType<HostInstance['getBoundingClientRect']>;

const KEYBOARD_HEIGHT = 300;

async function emitKeyboardEvents(change: 'Show' | 'Hide'): Promise<void> {
  const height = change === 'Show' ? KEYBOARD_HEIGHT : 0;
  const endCoordinates = { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height };
  if (Platform.OS === 'ios') await emitDeviceEvent(`keyboardWill${change}`, { endCoordinates });
  await emitDeviceEvent(`keyboardDid${change}`, { endCoordinates });
}

afterEach(() => emitKeyboardEvents('Hide'));

test.each([
  { name: 'screen', view: <Screen title="Doubt">{null}</Screen> },
  {
    name: 'sheet',
    view: (
      <Sheet title="Refund" onClose={noop}>
        {null}
      </Sheet>
    ),
  },
])('a $name ends at the keyboard, which covers the bottom inset', async ({ view }) => {
  await render(
    <SafeAreaProvider>
      <FeedbackProvider>{view}</FeedbackProvider>
    </SafeAreaProvider>,
  );
  await emitLayoutEvents();
  await emitKeyboardEvents('Show');
  expect(hasViewWithStyle('paddingBottom', KEYBOARD_HEIGHT - SAFE_AREA_INSETS.bottom)).toBe(true);
});

describe('a scroll view that shows 100 to 400 and is scrolled by 50', () => {
  function createElement(top: number, bottom: number, containsField = true) {
    return fromPartial<ScrollViewElement>({
      getBoundingClientRect: () => fromPartial<Rectangle>({ top, bottom }),
      contains: () => containsField,
    });
  }

  test.each([
    { name: 'scrolls to a covered field', top: 500, bottom: 548, isInside: true, expected: [[{ y: 230 }]] },
    {
      name: 'keeps the top of a tall field in view',
      top: 300,
      bottom: 900,
      isInside: true,
      expected: [[{ y: 250 }]],
    },
    { name: 'does not scroll for a visible field', top: 200, bottom: 248, isInside: true, expected: [] },
    {
      name: "does not scroll for another view's field",
      top: 500,
      bottom: 548,
      isInside: false,
      expected: [],
    },
  ])('$name', async ({ top, bottom, isInside, expected }) => {
    const scrollTo = jest.fn();
    const scrollView = fromPartial<ScrollViewInstance>({
      scrollTo,
      getNativeScrollRef: () => createElement(100, 400),
      getInnerViewRef: () => createElement(50, 1_000, isInside),
    });
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(createElement(top, bottom));
    await renderHook(() => useScrollToFocusedField(() => scrollView));
    await emitKeyboardEvents('Show');
    expect(scrollTo.mock.calls).toEqual(expected);
  });
});
