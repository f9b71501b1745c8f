import { CommonActions } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useContext } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation, useExtensions } from '../../navigation';
import { MembershipContext } from '../../session';
import { ActionGrid, ListRow, RowGroup, Section, useIsWideLayout, type Action } from '../../ui';

function MenuRows({ actions }: { actions: Action[] }) {
  return (
    <RowGroup>
      {actions.map(({ label, icon, onPress }) => (
        <ListRow key={label} icon={icon} title={label} onPress={onPress} />
      ))}
    </RowGroup>
  );
}

/** The features' menu items. Staff have many, so theirs are split into daily and administrative groups. */
export function MenuItems() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const hasSidebar = useIsWideLayout();
  const membership = useContext(MembershipContext);
  const params = membership ? { workspaceId: membership.workspaceId } : undefined;
  const actions = useExtensions(membership ? 'staffMenuItems' : 'studentMenuItems').map(
    ({ screen, labelKey, icon, isAdministrative = false }) => ({
      label: t(labelKey),
      icon,
      isAdministrative,
      onPress: () => navigation.dispatch(CommonActions.navigate(screen, params)),
    }),
  );
  if (!membership) return <MenuRows actions={actions} />;

  const [administrativeActions, dailyActions] = partition(actions, (action) => action.isAdministrative);
  return (
    <>
      {!hasSidebar && <ActionGrid actions={dailyActions} />}
      {administrativeActions.length > 0 && (
        <Section title={t('account.workspaceGroup')}>
          <MenuRows actions={administrativeActions} />
        </Section>
      )}
    </>
  );
}
