import { useQueryClient } from '@tanstack/react-query';
import { joinCodeFieldsSchema } from '@tuition/core/joining';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useApiClient } from '../../api';
import { SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { Button, Notice, Screen, ScrollBody, Text } from '../../ui';
import { InviteScanner } from './InviteScanner';
import { buildPreviewQuery } from './queries';

/** Takes a join code by keyboard or camera. `joiner` is set when the login's next child is joining. */
export function FindBatchScreen({ joiner }: { joiner?: 'sibling' }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { students, isRestricted } = useAccount();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'unavailable'>('closed');
  const form = useZodForm({
    schema: joinCodeFieldsSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      // The lookup happens here, so that a mistyped code can be corrected in place.
      queryClient.setQueryData(
        buildPreviewQuery(client, code).queryKey,
        await client.callRoute('joining.preview', { code }),
      );
      navigation.navigate('JoinPreview', { code, joiner });
    },
  });

  function submitScannedCode(code: string) {
    setCameraState('closed');
    form.setValue('code', code);
    void form.submitForm();
  }

  function openPersonalLink(token: string) {
    setCameraState('closed');
    navigation.navigate('ConnectStudent', { token });
  }

  const title = t(joiner ? 'joining.addSibling' : 'joining.title');
  if (isRestricted)
    return (
      <Screen width="narrow" title={title}>
        <ScrollBody>
          <Notice text={t('joining.needsAccount')} />
        </ScrollBody>
      </Screen>
    );
  return (
    <Screen width="narrow" title={title}>
      {cameraState === 'open' ? (
        <ScrollBody gap="lg">
          <InviteScanner
            onCode={submitScannedCode}
            onPersonalLink={openPersonalLink}
            onUnavailable={() => setCameraState('unavailable')}
          />
          <Button
            variant="secondary"
            label={t('joining.typeInstead')}
            onPress={() => setCameraState('closed')}
          />
        </ScrollBody>
      ) : (
        <ScrollBody gap="lg">
          {joiner && <Notice text={t('joining.forSiblingHint')} />}
          <Text color="muted">{t('joining.intro')}</Text>
          <Button
            variant="secondary"
            icon={ScanLine}
            label={t('joining.scan')}
            onPress={() => setCameraState('open')}
          />
          {cameraState === 'unavailable' && <Notice tone="warning" text={t('joining.cameraDenied')} />}
          <TextField
            form={form}
            name="code"
            label={t('joining.code')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            onSubmitEditing={form.submitForm}
            style={{ fontSize: 22, letterSpacing: 3 }}
          />
          <SubmitButton form={form} submitLabel={t('joining.find')} />
          {!joiner && students.length > 0 && (
            <Button
              variant="text"
              label={t('joining.forSibling')}
              onPress={() => navigation.replace('AddSibling')}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
