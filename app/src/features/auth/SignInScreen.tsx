import { requestCodeSchema, type Session } from '@tuition/core/auth';
import { parseJoinCode } from '@tuition/core/joining';
import { useState } from 'react';
import { SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { Text } from '../../ui';
import { CodeForm } from './CodeForm';
import { useSignInApi } from './queries';
import { SignInLayout } from './SignInLayout';

export function SignInScreen({
  initialUrl,
  onSignedIn,
}: {
  initialUrl: string | null;
  onSignedIn: (session: Session) => Promise<void>;
}) {
  const t = useTranslate();
  const { requestCode } = useSignInApi();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const isInvited = parseJoinCode(initialUrl ?? '') !== null;
  const form = useZodForm({
    schema: requestCodeSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode(email);
      setCodeRecipient(email);
    },
  });

  if (codeRecipient) {
    return (
      <SignInLayout>
        <CodeForm
          email={codeRecipient}
          onSignedIn={onSignedIn}
          onChangeEmail={() => setCodeRecipient(null)}
        />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      <Text role="heading" aria-level={2} variant="title">
        {t(isInvited ? 'auth.inviteHeadline' : 'auth.title')}
      </Text>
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
    </SignInLayout>
  );
}
