import { expect, jest } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import type { Session } from '@tuition/core/auth';
import { noop } from 'es-toolkit';
import { Linking } from 'react-native';
import { createApiClient } from '../../../../app/src/api/createApiClient';
import { App } from '../../../../app/src/App';
import { createDevAdapters } from '../../createDevAdapters';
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

export function createClient({ token }: Session) {
  return createApiClient(fixture.serverUrl, { token, onExpired: noop });
}
