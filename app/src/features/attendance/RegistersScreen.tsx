import UserCheck from 'lucide-react-native/icons/user-check';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { DataList, Screen, Text, useListSearch } from '../../ui';
import { BatchRow } from '../batches';

export default function RegistersScreen({ params: { workspaceId } }: ScreenProps<'Registers'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useApiQuery('batches.list', { workspaceId, state: 'running' });
  const { matchingItems, searchInput, noMatchState } = useListSearch(query.data, (batch) => batch.title);
  return (
    <Screen width="narrow" title={t('attendance.title')}>
      <DataList
        query={{ ...query, data: matchingItems }}
        header={
          Boolean(query.data?.length) && (
            <>
              <Text color="muted">{t('attendance.pickBatch')}</Text>
              {searchInput}
            </>
          )
        }
        empty={
          noMatchState ?? {
            icon: UserCheck,
            title: t('batches.emptyTitle'),
            message: t('attendance.noBatchesMessage'),
          }
        }
        renderRow={(batch) => (
          <BatchRow
            batch={batch}
            onPress={() => navigation.navigate('Register', { workspaceId, batchId: batch.id })}
          />
        )}
      />
    </Screen>
  );
}
