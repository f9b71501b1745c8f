import type { Announcement } from '@tuition/core/announcements';
import { useFormat, useTranslate } from '../../i18n';
import { joinDetails, Panel, Stack, Text } from '../../ui';

export function AnnouncementPanel({
  announcement: { title, body, batchTitle, sentAt },
}: {
  announcement: Announcement;
}) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  return (
    <Panel>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="caption">
          {joinDetails(batchTitle ?? t('announcements.allStudents'), formatDateTime(sentAt))}
        </Text>
      </Stack>
      <Text selectable>{body}</Text>
    </Panel>
  );
}
