import type { TeamMember } from '@tuition/core/team';
import { useTranslate } from '../../i18n';
import { Avatar, joinDetails, ListRow } from '../../ui';

export function MemberRow({ member, onPress }: { member: TeamMember; onPress?: () => unknown }) {
  const t = useTranslate();
  const { name, photoPath, role, batchIds } = member;
  const batchCountText =
    batchIds.length > 0 ? t('team.batchCount', { count: batchIds.length }) : t('team.noBatches');
  return (
    <ListRow
      leading={<Avatar name={name} photoPath={photoPath} />}
      title={role === 'owner' ? t('team.you', { name }) : name}
      subtitle={joinDetails(
        t(`account.roles.${role}`),
        role === 'teacher' ? batchCountText : t('team.allBatches'),
      )}
      onPress={onPress}
    />
  );
}
