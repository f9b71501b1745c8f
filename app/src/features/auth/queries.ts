import type { GoogleClientIds } from '@tuition/core/auth';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { createApiClient } from '../../api/createApiClient';
import { isTransientError, UserFacingError } from '../../api/errors';
import type { RouteInput } from '../../api/routes';
import { useIsOnline } from '../../api/useIsOnline';
import { useAdapters } from '../../ports/DeviceAdapters';

function throwSignInError(error: unknown): never {
  throw isTransientError(error) ? new UserFacingError({ key: 'auth.unavailable' }) : error;
}

export function useSignInApi() {
  const { serverUrl } = useAdapters();
  return useMemo(() => {
    const client = createApiClient(serverUrl);
    return {
      getOptions: () => client.callRoute('auth.getOptions', undefined),
      requestCode: (email: string) => client.callRoute('auth.requestCode', { email }).catch(throwSignInError),
      verifyCode: (input: RouteInput<'auth.verifyCode'>) =>
        client.callRoute('auth.verifyCode', input).catch(throwSignInError),
      signInWithGoogle: (idToken: string) =>
        client.callRoute('auth.signInWithGoogle', { idToken }).catch(throwSignInError),
    };
  }, [serverUrl]);
}

/** Returns null until the server has said that Google sign-in is set up for this platform. */
export function useGoogleClientIds(): GoogleClientIds | null {
  const { getOptions } = useSignInApi();
  const isOnline = useIsOnline();
  const [clientIds, setClientIds] = useState<GoogleClientIds | null>(null);
  useEffect(() => {
    if (!isOnline) return;
    getOptions().then(
      ({ googleClientIds }) => setClientIds(googleClientIds),
      () => setClientIds(null),
    );
  }, [getOptions, isOnline]);
  return Platform.OS === 'ios' && !clientIds?.ios ? null : clientIds;
}
