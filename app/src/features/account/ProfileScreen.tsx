import { profileFieldsSchema } from '@tuition/core/account';
import { formatPhone } from '@tuition/core/common';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useApiWrite } from '../../api';
import { SubmitButton, TextField, useDiscardGuard, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { ListRow, RowGroup, Screen, ScrollBody, Section, Stack, useFeedback } from '../../ui';
import { DownloadDataRow } from './DownloadDataRow';
import { ProfilePhotoInput } from './ProfilePhotoInput';
import { RestrictedNotice } from './RestrictedNotice';
import { useSignOutEverywhere } from './useEndAccountAccess';

function ProfileForm() {
  const t = useTranslate();
  const { name, phone } = useAccount();
  const { showToast } = useFeedback();
  const updateAccount = useApiWrite('account.update');
  const form = useZodForm({
    schema: profileFieldsSchema,
    defaultValues: { name, phone: phone ? formatPhone(phone) : '' },
    async onSubmit(fields) {
      // The account may be a cached one, so only the changed fields are sent.
      await updateAccount({
        ...(fields.name !== name && { name: fields.name }),
        ...(fields.phone !== phone && { phone: fields.phone }),
      });
      form.reset(form.getValues());
      showToast(t('common.saved'));
    },
  });
  useDiscardGuard(form);

  return (
    <Stack>
      <ProfilePhotoInput />
      <TextField
        form={form}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="phone"
        label={t('account.phone')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <SubmitButton form={form} submitLabel={t('common.save')} />
    </Stack>
  );
}

function PrivacySection() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const signOutEverywhere = useSignOutEverywhere();
  return (
    <Section title={t('account.privacy')}>
      <RowGroup>
        <DownloadDataRow />
        <ListRow
          icon={MonitorSmartphone}
          title={t('account.signOutEverywhere')}
          subtitle={t('account.signOutEverywhereDetail')}
          trailing={null}
          onPress={signOutEverywhere}
        />
        <ListRow
          icon={Trash}
          color="danger"
          title={t('account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}

export default function ProfileScreen() {
  const t = useTranslate();
  const { email, isRestricted } = useAccount();
  return (
    <Screen width="narrow" title={t('account.profile')} subtitle={email ?? undefined}>
      {isRestricted ? (
        <RestrictedNotice />
      ) : (
        <ScrollBody>
          <ProfileForm />
          <PrivacySection />
        </ScrollBody>
      )}
    </Screen>
  );
}
