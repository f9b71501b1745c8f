import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { Button, ListRow, Notice, RowGroup, Screen, ScrollBody, WorkspaceAvatar } from '../../ui';
import { DeletionSummary } from '../auth';
import { DownloadDataRow } from './DownloadDataRow';
import { RestrictedNotice } from './RestrictedNotice';
import { useDeleteAccount } from './useEndAccountAccess';

function DeletionSteps() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const deleteAccount = useDeleteAccount();
  const ownedWorkspaces = useAccount().memberships.filter(({ role }) => role === 'owner');
  return (
    <ScrollBody gap="lg">
      {ownedWorkspaces.length > 0 && <Notice tone="warning" text={t('account.ownsWorkspace')} />}
      <RowGroup>
        {ownedWorkspaces.map(({ workspaceId, workspaceName, logoPath }) => (
          <ListRow
            key={workspaceId}
            leading={<WorkspaceAvatar name={workspaceName} logoPath={logoPath} />}
            title={workspaceName}
            subtitle={t('account.ownedWorkspaceDetail')}
            onPress={() => navigation.navigate('WorkspaceSettings', { workspaceId })}
          />
        ))}
      </RowGroup>
      <DeletionSummary />
      <RowGroup>
        <DownloadDataRow />
      </RowGroup>
      <Button
        variant="danger"
        label={t('account.delete')}
        isDisabled={ownedWorkspaces.length > 0}
        onPress={deleteAccount}
      />
    </ScrollBody>
  );
}

export default function DeleteAccountScreen() {
  const t = useTranslate();
  const { email, isRestricted } = useAccount();
  return (
    <Screen width="narrow" title={t('account.delete')} subtitle={email ?? undefined}>
      {isRestricted ? <RestrictedNotice /> : <DeletionSteps />}
    </Screen>
  );
}
