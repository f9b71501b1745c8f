import { DATA_EXPORT_FILE } from '@tuition/core/account';
import Download from 'lucide-react-native/icons/download';
import { useTranslate } from '../../i18n';
import { useShareDownload } from '../../offline';
import { ListRow, useAction } from '../../ui';

export function DownloadDataRow() {
  const t = useTranslate();
  const shareDownload = useShareDownload();
  const { isPending, runAction } = useAction(() =>
    shareDownload('account.downloadData', undefined, DATA_EXPORT_FILE),
  );
  return (
    <ListRow
      icon={Download}
      title={t('account.downloadData')}
      subtitle={t(isPending ? 'common.loading' : 'account.downloadDataDetail')}
      trailing={null}
      onPress={runAction}
    />
  );
}
