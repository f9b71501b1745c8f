import { formatFileSize } from '@tuition/core/files';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Notice, Panel, ProgressBar } from '../../ui';

const NEARLY_FULL_FRACTION = 0.9;

export function StorageSummary({ usedBytes, quotaBytes }: { usedBytes: number; quotaBytes: number }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const fraction = usedBytes / quotaBytes;
  const isNearlyFull = fraction >= NEARLY_FULL_FRACTION;
  const planAction = {
    label: t('common.seePlans'),
    onPress: () => navigation.navigate('Plan', { workspaceId }),
  };
  return (
    <>
      <Panel>
        <ProgressBar
          label={t('files.storage')}
          fraction={fraction}
          tone={isNearlyFull ? 'danger' : 'brand'}
          valueText={t('files.storageUsed', {
            used: formatFileSize(usedBytes),
            quota: formatFileSize(quotaBytes),
          })}
        />
      </Panel>
      {isNearlyFull && (
        <Notice
          tone="warning"
          text={t(fraction >= 1 ? 'files.storageFull' : 'files.storageNearlyFull')}
          action={hasPermission('workspace.manage') ? planAction : undefined}
        />
      )}
    </>
  );
}
