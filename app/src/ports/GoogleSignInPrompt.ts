import type { GoogleClientIds } from '@tuition/core/auth';

/** The props of a component that starts Google's sign-in when it mounts. Nothing of Google's loads before that. */
export interface GoogleSignInPromptProps {
  clientIds: GoogleClientIds;
  onIdToken: (idToken: string) => void;
  onCancel: () => void;
  onFailure: () => void;
}
