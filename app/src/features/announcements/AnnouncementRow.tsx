import type { Announcement } from '@tuition/core/announcements';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { joinDetails, ListRow, Text } from '../../ui';

interface AnnouncementRowProps {
  announcement: Announcement;
  /** Shown in place of the batch's title for an announcement to the whole workspace. */
  workspaceLabel: string;
  trailing?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
}

export function AnnouncementRow({
  announcement,
  workspaceLabel,
  children,
  ...rowProps
}: AnnouncementRowProps) {
  const { formatDateTime } = useFormat();
  const { title, body, batchTitle, sentAt } = announcement;
  return (
    <ListRow title={title} {...rowProps}>
      <Text numberOfLines={2}>{body}</Text>
      <Text variant="caption">{joinDetails(batchTitle ?? workspaceLabel, formatDateTime(sentAt))}</Text>
      {children}
    </ListRow>
  );
}
