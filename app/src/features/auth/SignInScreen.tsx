import { requestCodeSchema, type Session } from '@tuition/core/auth';
import type { MessageKey } from '@tuition/core/i18n';
import { parseJoinCode } from '@tuition/core/joining';
import { useState } from 'react';
import { SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { Stack, Text } from '../../ui';
import { CodeForm, type CodeRequest } from './CodeForm';
import { DELETE_ACCOUNT_PATH, DeletionSummary } from './DeletionSummary';
import { GoogleSignInOption } from './GoogleSignInOption';
import { useSignInApi } from './queries';
import { SignInLayout } from './SignInLayout';

function chooseHeadline(initialUrl: string): MessageKey {
  if (initialUrl.includes(`/${DELETE_ACCOUNT_PATH}`)) return 'auth.deletionHeadline';
  if (initialUrl.includes('/invitations')) return 'auth.invitationHeadline';
  return parseJoinCode(initialUrl) === null ? 'auth.title' : 'auth.inviteHeadline';
}

export function SignInScreen({
  initialUrl,
  onSignedIn,
}: {
  initialUrl: string | null;
  onSignedIn: (session: Session) => Promise<void>;
}) {
  const t = useTranslate();
  const { requestCode, signInWithGoogle } = useSignInApi();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const headline = chooseHeadline(initialUrl ?? '');
  const isDeletingAccount = headline === 'auth.deletionHeadline';
  const form = useZodForm({ schema: requestCodeSchema, defaultValues: { email: '' }, onSubmit: sendCode });

  async function sendCode(request: CodeRequest) {
    await requestCode(request.email);
    setCodeRequest(request);
  }

  async function continueWithGoogle(googleIdToken: string) {
    const { session, email } = await signInWithGoogle(googleIdToken);
    await (session ? onSignedIn(session) : sendCode({ email, googleIdToken }));
  }

  if (codeRequest) {
    return (
      <SignInLayout>
        <CodeForm {...codeRequest} onSignedIn={onSignedIn} onChangeEmail={() => setCodeRequest(null)} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t(headline)}
        </Text>
        {isDeletingAccount && <Text color="muted">{t('auth.deletionIntro')}</Text>}
      </Stack>
      <TextField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} submitLabel={t('auth.sendCode')} />
      <GoogleSignInOption onIdToken={continueWithGoogle} />
      {isDeletingAccount && <DeletionSummary />}
    </SignInLayout>
  );
}
