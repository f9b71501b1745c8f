import type { FeedParams } from '@tuition/core/timetable';
import Copy from 'lucide-react-native/icons/copy';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { Button, Panel, QueryView, Sheet, Text, useSharing } from '../../ui';

function FeedPanel({ params }: { params: FeedParams }) {
  const t = useTranslate();
  const { copyText } = useSharing();
  const query = useApiQuery('timetable.getFeed', params);
  const createFeed = useApiWrite('timetable.createFeed');
  const revokeFeed = useApiWrite('timetable.revokeFeed');
  return (
    <QueryView query={query}>
      {({ calendarName, url }) => (
        <Panel>
          <Text variant="strong">{calendarName}</Text>
          {url === null ? (
            <Button label={t('timetable.feed.create')} onPress={() => createFeed(params)} />
          ) : (
            <>
              <Text>{t('timetable.feed.instructions')}</Text>
              <Text selectable variant="caption">
                {url}
              </Text>
              <Button icon={Copy} label={t('timetable.feed.copy')} onPress={() => copyText(url)} />
              <Text variant="caption">{t('timetable.feed.privacy')}</Text>
              <Button variant="text" label={t('timetable.feed.revoke')} onPress={() => revokeFeed(params)} />
            </>
          )}
        </Panel>
      )}
    </QueryView>
  );
}

/** A student has one feed in each workspace. */
export function CalendarFeedSheet({ feeds, onClose }: { feeds: FeedParams[]; onClose: () => void }) {
  const t = useTranslate();
  return (
    <Sheet title={t('timetable.feed.title')} onClose={onClose}>
      <Text color="muted">{t('timetable.feed.intro')}</Text>
      {feeds.map((params) => (
        <FeedPanel key={params.studentId ?? params.workspaceId} params={params} />
      ))}
    </Sheet>
  );
}
