import { QueryClient, useQuery } from '@tanstack/react-query';
import type { Session } from '@tuition/core/auth';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { createApiClient } from '../../api/createApiClient';
import { hasErrorCode } from '../../api/errors';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import { Button, Notice, QueryView, Stack, Text } from '../../ui';
import { SignInLayout } from '../auth';
import { LinkInvitation } from './LinkInvitation';
import { buildLinkPreviewQuery } from './linkPreviewQuery';

interface LinkSignInScreenProps {
  token: string;
  onSignedIn: (session: Session) => Promise<void>;
  onChooseEmail: () => void;
}

export default function LinkSignInScreen({ token, onSignedIn, onChooseEmail }: LinkSignInScreenProps) {
  const t = useTranslate();
  const { serverUrl, resetLocation } = useAdapters();
  const [client] = useState(() => createApiClient(serverUrl));
  const [queryClient] = useState(() => new QueryClient());
  // Every press sends one key, so that a lost reply does not use up the link.
  const [idempotencyKey] = useState(() => nanoid());
  const query = useQuery({ ...buildLinkPreviewQuery(client, token), networkMode: 'always' }, queryClient);

  async function signIn() {
    const session = await client.callRoute('students.signInByLink', { token }, idempotencyKey);
    resetLocation();
    await onSignedIn(session);
  }

  return (
    <SignInLayout>
      {hasErrorCode(query.error, 'GONE') ? (
        <Notice tone="warning" text={t('students.link.ended')} />
      ) : (
        <QueryView query={query}>
          {(preview) => (
            <>
              <LinkInvitation {...preview} />
              <Stack gap="xs">
                <Button
                  label={t('students.link.continueAs', { name: preview.studentName })}
                  onPress={signIn}
                />
                <Text variant="caption" align="center">
                  {t('students.link.continueHint')}
                </Text>
              </Stack>
            </>
          )}
        </QueryView>
      )}
      <Stack gap="xs">
        <Button variant="secondary" label={t('students.link.useEmail')} onPress={onChooseEmail} />
        <Text variant="caption" align="center">
          {t('students.link.useEmailHint')}
        </Text>
      </Stack>
    </SignInLayout>
  );
}
