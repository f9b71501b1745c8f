import { useMutation } from '@tanstack/react-query';
import { buildRecipientPath } from '@tuition/core/notifications';
import { useEffect } from 'react';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { QueryView, Screen, ScrollBody } from '../../ui';
import { useMarkPathRead } from '../notifications';
import { AnnouncementPanel } from './AnnouncementPanel';

export default function StudentAnnouncementScreen({ params }: ScreenProps<'StudentAnnouncement'>) {
  const t = useTranslate();
  const { workspaceId, studentId, announcementId } = params;
  const query = useApiQuery('announcements.getForStudent', params);
  const { mutate: markRead } = useMutation({ mutationFn: useApiWrite('announcements.markRead') });
  const isUnread = query.data?.isRead === false;
  useMarkPathRead(buildRecipientPath(workspaceId, studentId, `/announcements/${announcementId}`));

  useEffect(() => {
    if (isUnread) markRead({ workspaceId, announcementId });
  }, [isUnread, markRead, workspaceId, announcementId]);

  return (
    <Screen width="narrow" title={t('announcements.announcement')} subtitle={query.data?.workspaceName}>
      <QueryView query={query}>
        {(announcement) => (
          <ScrollBody>
            <AnnouncementPanel announcement={announcement} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
