import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { DeviceEventEmitter, StyleSheet, type ViewStyle } from 'react-native';
import { WINDOW } from './deviceMetrics';

/** Gives the window's size to every view that measures itself, because jest has no layout engine. */
export async function emitLayoutEvents(): Promise<void> {
  const event = {
    persist: noop,
    nativeEvent: { layout: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height } },
  };
  await act(() => {
    for (const view of screen.container.queryAll(({ props }) => 'onLayout' in props))
      view.props.onLayout?.(event);
  });
}

export function hasViewWithStyle(name: keyof ViewStyle, value: number): boolean {
  return (
    screen.container.queryAll(({ props }) => StyleSheet.flatten(props.style)?.[name] === value).length > 0
  );
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function emitDeviceEvent(name: string, payload?: object): Promise<void> {
  await act(() => DeviceEventEmitter.emit(name, payload));
}
