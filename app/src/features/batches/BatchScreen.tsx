import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, useExtensions, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Notice, Screen, Stack, useConfirm } from '../../ui';
import { SectionTabs } from './SectionTabs';
import { useFormatSchedule } from './useFormatSchedule';

export default function BatchScreen({ params: { section: sectionName, ...params } }: ScreenProps<'Batch'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const formatSchedule = useFormatSchedule();
  const confirmAction = useConfirm();
  const { hasPermission } = useWorkspace();
  const { data: batch } = useApiQuery('batches.get', params);
  const setArchived = useApiWrite('batches.setArchived');
  const sections = useExtensions('batchSections');
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  const title = batch?.title ?? t('batches.batch');
  const canManage = hasPermission('batches.manage');
  const isRunning = batch?.archived === false;

  async function archiveBatch() {
    const request = {
      title: t('batches.archive'),
      message: t('batches.archiveMessage', { batch: title }),
      confirmLabel: t('batches.archive'),
    };
    if (await confirmAction(request)) await setArchived({ ...params, archived: true });
  }

  return (
    <Screen
      title={title}
      subtitle={batch && formatSchedule(batch).replaceAll('\n', '; ')}
      actions={[
        isRunning &&
          hasPermission('students.manage') && {
            label: t('batches.shareCode'),
            icon: QrCode,
            onPress: () => navigation.navigate('BatchInvite', params),
          },
      ]}
      menu={[
        {
          label: t('attendance.register'),
          icon: UserCheck,
          onPress: () => navigation.navigate('Register', params),
        },
        canManage && {
          label: t('batches.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('EditBatch', params),
        },
        canManage &&
          isRunning && {
            label: t('batches.archive'),
            icon: Archive,
            isDestructive: true,
            onPress: archiveBatch,
          },
      ]}
      tabs={section && <SectionTabs sections={sections} selectedName={section.name} />}
    >
      {batch?.archived && (
        <Stack padding="lg">
          <Notice
            tone="warning"
            text={t('batches.archivedNotice')}
            action={
              canManage
                ? { label: t('batches.restore'), onPress: () => setArchived({ ...params, archived: false }) }
                : undefined
            }
          />
        </Stack>
      )}
      {section && <section.Component params={params} />}
    </Screen>
  );
}
