import { useTranslate } from '../../i18n';
import { Stack, Text } from '../../ui';

export function LinkInvitation({
  studentName,
  workspaceName,
}: {
  studentName: string;
  workspaceName: string;
}) {
  const t = useTranslate();
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant="display">
        {studentName}
      </Text>
      <Text color="muted">{t('students.link.invitation', { workspace: workspaceName })}</Text>
    </Stack>
  );
}
