import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import type { GoogleSignInPromptProps } from '../../src/ports/GoogleSignInPrompt';

/** In a browser Google issues an ID token only through its own prompt or button, so this shows both. */
export default function GoogleSignInPrompt({ clientIds, onIdToken, onFailure }: GoogleSignInPromptProps) {
  return (
    <GoogleOAuthProvider clientId={clientIds.web} onScriptLoadError={onFailure}>
      <GoogleLogin
        useOneTap
        size="large"
        width={280}
        containerProps={{ style: { alignSelf: 'center' } }}
        onSuccess={({ credential }) => (credential ? onIdToken(credential) : onFailure())}
        onError={onFailure}
      />
    </GoogleOAuthProvider>
  );
}
