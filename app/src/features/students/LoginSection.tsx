import type { StudentParams } from '@tuition/core/common';
import type { StudentDetails } from '@tuition/core/students';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useApiWrite } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { Button, Notice, Panel, Section, Stack, Text, useConfirm } from '../../ui';

interface LoginSectionProps {
  params: StudentParams;
  student: StudentDetails;
  onCreateLink: () => Promise<void>;
}

export function LoginSection({ params, student, onCreateLink }: LoginSectionProps) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const confirmAction = useConfirm();
  const revokeAccess = useApiWrite('students.revokeAccess');
  const { name, login, linkExpiresAt } = student;
  const hasAccess = login !== 'none' || linkExpiresAt !== null;
  const revokeLabel = t('students.login.revoke');

  async function confirmRevocation() {
    const message = t('students.login.revokeMessage', { name });
    if (await confirmAction({ title: revokeLabel, message, confirmLabel: revokeLabel }))
      await revokeAccess(params);
  }

  return (
    <Section
      title={t('students.login.title')}
      action={hasAccess ? { label: revokeLabel, onPress: confirmRevocation } : undefined}
    >
      <Panel>
        <Stack gap="none">
          <Text variant="strong">{t(`students.login.${login}`)}</Text>
          <Text variant="caption">{t(`students.login.${login}Hint`)}</Text>
        </Stack>
        {linkExpiresAt !== null && (
          <Notice text={t('students.login.linkWaiting', { date: formatDate(linkExpiresAt) })} />
        )}
        {login !== 'account' && (
          <Button
            variant="secondary"
            icon={QrCode}
            label={t(hasAccess ? 'students.login.createNewLink' : 'students.login.createLink')}
            onPress={onCreateLink}
          />
        )}
      </Panel>
    </Section>
  );
}
