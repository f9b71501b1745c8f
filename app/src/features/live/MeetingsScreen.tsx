import Plus from 'lucide-react-native/icons/plus';
import { useIsOnline, usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Screen } from '../../ui';
import { SessionList } from './SessionList';

export default function MeetingsScreen({ params }: ScreenProps<'Meetings'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const canHost = useWorkspace().hasPermission('live.host');
  const query = usePagedQuery('live.listMeetings', params);
  return (
    <Screen
      width="narrow"
      title={t('live.meetings.title')}
      mainAction={
        canHost &&
        query.data?.isEnabled === true && {
          label: t('live.meetings.create'),
          icon: Plus,
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('NewMeeting', params),
        }
      }
    >
      <SessionList
        query={query}
        empty={{
          title: t('live.meetings.emptyTitle'),
          message: t(canHost ? 'live.meetings.emptyMessage' : 'live.meetings.guestEmptyMessage'),
        }}
      />
    </Screen>
  );
}
