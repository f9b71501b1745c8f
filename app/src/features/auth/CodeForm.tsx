import { verifyCodeSchema, type Session } from '@tuition/core/auth';
import { SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { Button, Row, Stack, Text, useFeedback } from '../../ui';
import { useAndroidBackButton } from '../../ui/useAndroidBackButton';
import { useSignInApi } from './queries';

export interface CodeRequest {
  email: string;
  /** Set when the code also links this Google account. */
  googleIdToken?: string;
}

interface CodeFormProps extends CodeRequest {
  onSignedIn: (session: Session) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ email, googleIdToken, onSignedIn, onChangeEmail }: CodeFormProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const { requestCode, verifyCode } = useSignInApi();
  const form = useZodForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: async ({ code }) => onSignedIn(await verifyCode({ email, code, googleIdToken })),
  });
  useAndroidBackButton(onChangeEmail);

  async function resendCode() {
    await requestCode(email);
    form.reset();
    showToast(t('auth.resent'));
  }

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t('auth.codeHeadline')}
        </Text>
        <Text color="muted">{t('auth.codeSent', { email })}</Text>
      </Stack>
      <TextField
        form={form}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} submitLabel={t('auth.signIn')} />
      <Row wraps justify="space-between">
        <Button variant="text" label={t('auth.resend')} onPress={resendCode} />
        <Button variant="text" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}
