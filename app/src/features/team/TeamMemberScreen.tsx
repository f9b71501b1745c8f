import type { StaffBatch } from '@tuition/core/batches';
import { formatPhone } from '@tuition/core/common';
import { memberAccessSchema, type MemberAccess, type TeamMember } from '@tuition/core/team';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useApiQuery, useApiWrite } from '../../api';
import { FormBody, useAssertUnchanged, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import {
  Avatar,
  EmptyState,
  joinDetails,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  useFeedback,
  type QueryState,
} from '../../ui';
import { AccessInputs } from './AccessInputs';

function toFormValues({ role, batchIds }: TeamMember): MemberAccess {
  return { role: role === 'teacher' ? 'teacher' : 'manager', batchIds };
}

function MemberForm({
  member,
  batchesQuery,
}: {
  member: TeamMember;
  batchesQuery: QueryState<StaffBatch[]>;
}) {
  const { userId, name, email, phone, photoPath } = member;
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const assertUnchanged = useAssertUnchanged('team.get', { workspaceId }, ({ members }) => {
    const storedMember = members.find((candidate) => candidate.userId === userId);
    return storedMember && toFormValues(storedMember);
  });
  const updateMember = useApiWrite('team.updateMember');
  const removeMember = useApiWrite('team.removeMember');
  const defaultValues = toFormValues(member);
  const form = useZodForm({
    schema: memberAccessSchema,
    editsRecord: true,
    defaultValues,
    listFields: ['batchIds'],
    async onSubmit(access) {
      await assertUnchanged(defaultValues);
      await updateMember({ workspaceId, userId, ...access });
      showToast(t('common.saved'));
      navigation.popTo('Team', { workspaceId });
    },
  });

  async function confirmRemoval() {
    const request = {
      title: t('team.removeTitle', { name }),
      message: t('team.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (!(await confirmAction(request))) return;
    form.reset();
    await removeMember({ workspaceId, userId });
    navigation.popTo('Team', { workspaceId });
  }

  return (
    <FormBody form={form} submitLabel={t('common.save')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} photoPath={photoPath} />}
          title={name}
          subtitle={joinDetails(email, phone && formatPhone(phone))}
        />
      </RowGroup>
      <AccessInputs
        role={useFieldBinding(form, 'role')}
        batchIds={useFieldBinding(form, 'batchIds')}
        batchesQuery={batchesQuery}
      />
      <RowGroup>
        <ListRow
          icon={UserMinus}
          color="danger"
          title={t('team.remove')}
          trailing={null}
          onPress={confirmRemoval}
        />
      </RowGroup>
    </FormBody>
  );
}

export default function TeamMemberScreen({ params: { workspaceId, userId } }: ScreenProps<'TeamMember'>) {
  const t = useTranslate();
  const teamQuery = useApiQuery('team.get', { workspaceId });
  const batchesQuery = useApiQuery('batches.list', { workspaceId });
  return (
    <Screen width="narrow" title={t('team.member')}>
      <QueryView query={teamQuery}>
        {({ members }) => {
          const member = members.find(
            (candidate) => candidate.userId === userId && candidate.role !== 'owner',
          );
          return member ? (
            <MemberForm member={member} batchesQuery={batchesQuery} />
          ) : (
            <EmptyState icon={UserMinus} title={t('team.notAMember')} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
