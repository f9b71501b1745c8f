import type { Session } from '@tuition/core/auth';
import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import type { ActiveSession } from '.';
import type { DeviceAdapters } from '../ports/DeviceAdapters';

/** Loads the stored session, and remembers a link that is opened before the user has signed in. */
export function useStoredSession({ sessionStore, resetLocation }: DeviceAdapters) {
  const [state, setState] = useState<{ session: Session | null; initialUrl: string | null } | null>(null);

  useEffect(() => {
    void Promise.all([sessionStore.readSession(), Linking.getInitialURL()]).then(([session, initialUrl]) =>
      setState({ session, initialUrl: initialUrl ?? null }),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setState((current) => (current?.session === null ? { session: null, initialUrl: url } : current)),
    );
    return () => subscription.remove();
  }, [sessionStore]);

  useEffect(() => {
    async function followOtherTab(): Promise<void> {
      const session = await sessionStore.readSession();
      if (!session) resetLocation();
      setState((current) => ({ session, initialUrl: session && (current?.initialUrl ?? null) }));
    }
    return sessionStore.subscribe(() => void followOtherTab());
  }, [sessionStore, resetLocation]);

  const storedSession = state?.session;
  const activeSession = useMemo((): ActiveSession | null => {
    if (!storedSession) return null;
    return {
      ...storedSession,
      // A late 401 for this session must not end the session of whoever signed in next.
      async endSession() {
        if ((await sessionStore.readSession())?.token === storedSession.token)
          await sessionStore.clearSession();
        setState((current) =>
          current?.session === storedSession ? { session: null, initialUrl: null } : current,
        );
      },
    };
  }, [storedSession, sessionStore]);

  async function startSession(session: Session): Promise<void> {
    await sessionStore.writeSession(session);
    setState((current) => ({ session, initialUrl: current?.initialUrl ?? null }));
  }

  return {
    isLoaded: state !== null,
    session: activeSession,
    initialUrl: state?.initialUrl ?? null,
    startSession,
  };
}
