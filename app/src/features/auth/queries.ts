import { useMemo } from 'react';
import { createApiClient } from '../../api/createApiClient';
import { isTransientError, UserFacingError } from '../../api/errors';
import { useAdapters } from '../../ports/DeviceAdapters';

function throwSignInError(error: unknown): never {
  throw isTransientError(error) ? new UserFacingError({ key: 'auth.unavailable' }) : error;
}

export function useSignInApi() {
  const { serverUrl } = useAdapters();
  return useMemo(() => {
    const client = createApiClient(serverUrl);
    return {
      requestCode: (email: string) => client.callRoute('auth.requestCode', { email }).catch(throwSignInError),
      verifyCode: (email: string, code: string) =>
        client.callRoute('auth.verifyCode', { email, code }).catch(throwSignInError),
    };
  }, [serverUrl]);
}
