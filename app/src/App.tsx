import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignInScreen } from './features/auth';
import { PersonalLinkGate } from './features/students';
import { LanguageProvider } from './i18n/LanguageProvider';
import { SignedOutAccountCleanup } from './offline/SignedOutAccountCleanup';
import { DeviceAdaptersContext, type DeviceAdapters } from './ports/DeviceAdapters';
import { createLazyComponent } from './react/createLazyComponent';
import { useStopPushWhileSignedOut } from './session/useStopPushWhileSignedOut';
import { useStoredSession } from './session/useStoredSession';
import { Spinner, useColors } from './ui';
import { FeedbackProvider } from './ui/FeedbackProvider';

const SignedInApp = createLazyComponent(() => import('./SignedInApp'), Spinner);

export function App({ adapters }: { adapters: DeviceAdapters }) {
  const { isLoaded, session, initialUrl, startSession } = useStoredSession(adapters);
  useStopPushWhileSignedOut(adapters, isLoaded && !session);

  useEffect(
    () => onlineManager.setEventListener((setOnline) => adapters.network.subscribe(setOnline)),
    [adapters],
  );

  return (
    <DeviceAdaptersContext value={adapters}>
      <SafeAreaProvider style={{ backgroundColor: useColors().ground }}>
        <StatusBar barStyle="light-content" />
        {isLoaded && <SignedOutAccountCleanup currentUserId={session?.userId} />}
        <LanguageProvider>
          <FeedbackProvider>
            {isLoaded && !session && (
              <PersonalLinkGate initialUrl={initialUrl} onSignedIn={startSession}>
                <SignInScreen initialUrl={initialUrl} onSignedIn={startSession} />
              </PersonalLinkGate>
            )}
            {session && <SignedInApp key={session.token} session={session} initialUrl={initialUrl} />}
          </FeedbackProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </DeviceAdaptersContext>
  );
}
