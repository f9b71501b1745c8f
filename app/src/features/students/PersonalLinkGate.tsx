import type { Session } from '@tuition/core/auth';
import { parsePersonalLinkToken } from '@tuition/core/students';
import { useState, type ReactNode } from 'react';
import { createLazyComponent } from '../../react/createLazyComponent';
import { Spinner } from '../../ui';

const LinkSignInScreen = createLazyComponent(() => import('./LinkSignInScreen'), Spinner);

interface PersonalLinkGateProps {
  initialUrl: string | null;
  onSignedIn: (session: Session) => Promise<void>;
  /** The usual sign-in screen. */
  children: ReactNode;
}

/** Offers sign-in by personal link in place of `children` when `initialUrl` is such a link. */
export function PersonalLinkGate({ initialUrl, onSignedIn, children }: PersonalLinkGateProps) {
  const [declinedToken, setDeclinedToken] = useState<string | null>(null);
  const token = parsePersonalLinkToken(initialUrl ?? '');
  if (!token || token === declinedToken) return children;
  return (
    <LinkSignInScreen
      key={token}
      token={token}
      onSignedIn={onSignedIn}
      onChooseEmail={() => setDeclinedToken(token)}
    />
  );
}
