import type { Session } from '@tuition/core/auth';
import { parsePersonalLinkToken } from '@tuition/core/students';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Spinner } from '../../ui';

const LinkSignInScreen = lazy(() => import('./LinkSignInScreen'));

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
    <Suspense fallback={<Spinner />}>
      <LinkSignInScreen
        key={token}
        token={token}
        onSignedIn={onSignedIn}
        onChooseEmail={() => setDeclinedToken(token)}
      />
    </Suspense>
  );
}
