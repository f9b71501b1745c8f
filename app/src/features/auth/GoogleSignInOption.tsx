import { Suspense, useState } from 'react';
import { UserFacingError } from '../../api/errors';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import { Button, Divider, ErrorNotice, Row, Spinner, Stack, Text } from '../../ui';
import { useGoogleClientIds } from './queries';

export function GoogleSignInOption({ onIdToken }: { onIdToken: (idToken: string) => Promise<void> }) {
  const t = useTranslate();
  const { GoogleSignInPrompt } = useAdapters();
  const clientIds = useGoogleClientIds();
  const [state, setState] = useState<{ step: 'idle' | 'prompting' | 'verifying'; error?: unknown }>({
    step: 'idle',
  });
  if (!clientIds) return null;

  function submitIdToken(idToken: string) {
    setState({ step: 'verifying' });
    onIdToken(idToken).catch((error: unknown) => setState({ step: 'idle', error }));
  }

  return (
    <>
      <Row gap="md">
        <Stack fills>
          <Divider />
        </Stack>
        <Text variant="caption">{t('auth.or')}</Text>
        <Stack fills>
          <Divider />
        </Stack>
      </Row>
      <ErrorNotice error={state.error} />
      {state.step === 'idle' && (
        <Button
          variant="secondary"
          label={t('auth.google')}
          onPress={() => setState({ step: 'prompting' })}
        />
      )}
      {state.step === 'prompting' && (
        <Suspense fallback={<Spinner />}>
          <GoogleSignInPrompt
            clientIds={clientIds}
            onIdToken={submitIdToken}
            onCancel={() => setState({ step: 'idle' })}
            onFailure={() =>
              setState({ step: 'idle', error: new UserFacingError({ key: 'auth.googleFailed' }) })
            }
          />
        </Suspense>
      )}
      {state.step === 'verifying' && <Spinner />}
    </>
  );
}
