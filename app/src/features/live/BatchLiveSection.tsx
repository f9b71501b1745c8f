import type { BatchParams } from '@tuition/core/common';
import Video from 'lucide-react-native/icons/video';
import { useApiQuery, useApiWrite, useIsOnline, usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { TabPanel } from '../../ui';
import { SessionList } from './SessionList';

export default function BatchLiveSection({ params }: { params: BatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: batch } = useApiQuery('batches.get', params);
  const query = usePagedQuery('live.listClasses', params);
  const startClass = useApiWrite('live.startClass');
  const runningSession = query.data?.items.find(({ state }) => state === 'live');
  const canOpenRoom = query.data?.isEnabled === true && !batch?.archived;

  async function openRoom() {
    const { id } = runningSession ?? (await startClass(params));
    navigation.navigate('LiveRoom', { workspaceId: params.workspaceId, liveSessionId: id });
  }

  return (
    <TabPanel
      mainAction={
        canOpenRoom && {
          label: t(runningSession ? 'live.join' : 'live.start'),
          icon: Video,
          isDisabled: !isOnline,
          onPress: openRoom,
        }
      }
    >
      <SessionList query={query} empty={{ title: t('live.emptyTitle'), message: t('live.emptyMessage') }} />
    </TabPanel>
  );
}
