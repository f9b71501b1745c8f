import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { useEffect, useEffectEvent } from 'react';
import type { GoogleSignInPromptProps } from '../../src/ports/GoogleSignInPrompt';
import { Spinner } from '../../src/ui';

export function GoogleSignInPrompt({ clientIds, onIdToken, onCancel, onFailure }: GoogleSignInPromptProps) {
  const startSignIn = useEffectEvent(async () => {
    try {
      GoogleSignin.configure({ webClientId: clientIds.web, iosClientId: clientIds.ios ?? undefined });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (!isSuccessResponse(response)) return onCancel();
      // Otherwise the next person on a shared phone would get this account without being asked.
      await GoogleSignin.signOut();
      return response.data.idToken ? onIdToken(response.data.idToken) : onFailure();
    } catch {
      return onFailure();
    }
  });
  useEffect(() => void startSignIn(), []);
  return <Spinner />;
}
