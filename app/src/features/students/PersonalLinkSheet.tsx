import { buildWhatsAppUrl } from '@tuition/core/common';
import type { StudentDetails } from '@tuition/core/students';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { Linking } from 'react-native';
import type { RouteOutput } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Button, QrCode, Sheet, Stack, Text, useSharing } from '../../ui';

interface PersonalLinkSheetProps {
  student: StudentDetails;
  link: RouteOutput<'students.createLink'>;
  onClose: () => void;
}

export function PersonalLinkSheet({ student: { name, contact }, link, onClose }: PersonalLinkSheetProps) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { shareText } = useSharing();
  const message = t('students.link.message', {
    name,
    workspace: useWorkspace().workspaceName,
    link: link.url,
  });
  const phone = contact?.phone ?? contact?.guardianPhone ?? null;
  return (
    <Sheet title={t('students.link.title')} onClose={onClose}>
      <Text color="muted">{t('students.link.intro', { name, date: formatDate(link.expiresAt) })}</Text>
      <Stack gap="xs">
        <QrCode text={link.url} label={t('students.link.qrLabel')} />
        <Text selectable variant="caption" align="center">
          {link.url}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button
          icon={MessageCircle}
          label={t('students.link.sendOnWhatsApp')}
          onPress={() => Linking.openURL(buildWhatsAppUrl(phone, message))}
        />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('students.link.share')}
          onPress={() => shareText(message)}
        />
      </Stack>
    </Sheet>
  );
}
