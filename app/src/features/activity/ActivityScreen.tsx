import { activityCategorySchema, type ActivityItem } from '@tuition/core/activity';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Chips, DataList, joinDetails, ListRow, Screen } from '../../ui';

const FILTERS = ['all', ...activityCategorySchema.options] as const;
const ICONS_BY_CATEGORY = {
  money: IndianRupee,
  marks: ClipboardCheck,
  students: GraduationCap,
  roles: UsersRound,
};

export default function ActivityScreen({ params }: ScreenProps<'Activity'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const category = activityCategorySchema.safeParse(params.category).data;
  const query = usePagedQuery('activity.list', { workspaceId: params.workspaceId, category });

  function describeChange({ message }: ActivityItem): string {
    return t(message.key, message.params);
  }

  function describeActor({ actor }: ActivityItem): string {
    return actor ? (actor.name ?? t('account.deletedUser')) : t('activity.automatic');
  }

  return (
    <Screen title={t('activity.title')}>
      <DataList
        query={query}
        empty={{ icon: ScrollText, title: t('activity.emptyTitle'), message: t('activity.emptyMessage') }}
        header={
          <Chips
            scrolls
            label={t('activity.category')}
            options={FILTERS.map((value) => ({ value, label: t(`activity.categories.${value}`) }))}
            value={category ?? 'all'}
            onChange={(value) => navigation.setParams({ category: value })}
          />
        }
        renderRow={(item) => (
          <ListRow
            icon={ICONS_BY_CATEGORY[item.category]}
            title={describeChange(item)}
            subtitle={joinDetails(describeActor(item), formatDateTime(item.at))}
          />
        )}
        columns={[
          { title: t('activity.when'), width: 180, renderCell: (item) => formatDateTime(item.at) },
          { title: t('activity.change'), flex: 3, renderCell: describeChange },
          {
            title: t('activity.category'),
            width: 90,
            renderCell: (item) => t(`activity.categories.${item.category}`),
          },
          { title: t('activity.actor'), renderCell: describeActor },
        ]}
      />
    </Screen>
  );
}
