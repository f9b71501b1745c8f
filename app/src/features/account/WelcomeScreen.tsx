import { profileFieldsSchema, type UserKind } from '@tuition/core/account';
import CircleUser from 'lucide-react-native/icons/circle-user';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LogOut from 'lucide-react-native/icons/log-out';
import Presentation from 'lucide-react-native/icons/presentation';
import { useRef } from 'react';
import { useApiWrite } from '../../api';
import { TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { ErrorNotice, Icon, ListRow, RowGroup, Screen, ScrollBody, Section } from '../../ui';
import { InvitationsNotice } from '../team';
import { useSignOut } from './useSignOut';

export default function WelcomeScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const account = useAccount();
  const signOut = useSignOut();
  const updateAccount = useApiWrite('account.update');
  const chosenKind = useRef<UserKind>('student');
  const form = useZodForm({
    schema: profileFieldsSchema.pick({ name: true }),
    defaultValues: { name: account.name },
    async onSubmit({ name }) {
      await updateAccount({ name, kind: chosenKind.current });
      navigation.navigate(chosenKind.current === 'tutor' ? 'CreateWorkspace' : 'Join');
    },
  });

  function chooseKind(kind: UserKind) {
    chosenKind.current = kind;
    return form.submitForm();
  }

  return (
    <Screen
      width="narrow"
      title={t('account.welcomeTitle')}
      subtitle={account.email ?? undefined}
      actions={[
        { label: t('account.profile'), icon: CircleUser, onPress: () => navigation.navigate('Profile') },
        { label: t('account.signOut'), icon: LogOut, onPress: signOut },
      ]}
    >
      <ScrollBody>
        <InvitationsNotice />
        <TextField
          form={form}
          name="name"
          label={t('account.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <Section title={t('account.welcomeHeadline')}>
          <RowGroup>
            <ListRow
              leading={<Icon icon={Presentation} color="brand" size={32} />}
              title={t('account.teach')}
              subtitle={t('account.teachDetail')}
              onPress={() => chooseKind('tutor')}
            />
            <ListRow
              leading={<Icon icon={GraduationCap} color="brand" size={32} />}
              title={t('account.study')}
              subtitle={t('account.studyDetail')}
              onPress={() => chooseKind('student')}
            />
          </RowGroup>
        </Section>
        <ErrorNotice error={form.submitError} />
      </ScrollBody>
    </Screen>
  );
}
