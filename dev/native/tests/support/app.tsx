import { expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Session } from '@tuition/core/auth';
import { noop } from 'es-toolkit';
import { DeviceEventEmitter, Linking, StyleSheet, type ViewStyle } from 'react-native';
import { createApiClient } from '../../../../app/src/api/createApiClient';
import { App } from '../../../../app/src/App';
import { createDevAdapters } from '../../createDevAdapters';
import { WINDOW } from './deviceMetrics';
import { fixture, requestLog } from './phoneEnvironmentValues';

/** Waits until no request is in flight and no spinner is shown. */
export async function waitUntilIdle(): Promise<void> {
  await waitFor(() => {
    expect(requestLog.filter(({ status }) => status === null)).toEqual([]);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(screen.queryAllByRole('heading', { name: /\S/ }).length).toBeGreaterThan(0);
  });
}

/** Starts a newly installed app from a link to `path`. It is signed out when `session` is null. */
export async function launchApp(
  session: Session | null,
  path = '/',
  origin = fixture.serverUrl,
): Promise<void> {
  const adapters = createDevAdapters(fixture.serverUrl);
  await (session ? adapters.sessionStore.writeSession(session) : adapters.sessionStore.clearSession());
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(origin + path);
  await render(<App adapters={adapters} />);
  await waitUntilIdle();
}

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

export function createClient({ token }: Session) {
  return createApiClient(fixture.serverUrl, { token, onExpired: noop });
}
