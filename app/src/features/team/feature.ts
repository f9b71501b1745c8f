import type { WorkspaceParams } from '@tuition/core/common';
import UsersRound from 'lucide-react-native/icons/users-round';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Team: WorkspaceParams;
    InviteMember: WorkspaceParams;
    TeamMember: WorkspaceParams & { userId: string };
    TransferOwnership: WorkspaceParams;
    Invitations: undefined;
  }
}

export const teamFeature: AppFeature = {
  screens: [
    defineScreen('Team', `${STAFF_PATH}/team`, () => import('./TeamScreen'), 'workspace.manage'),
    defineScreen(
      'InviteMember',
      `${STAFF_PATH}/team/invite`,
      () => import('./InviteMemberScreen'),
      'workspace.manage',
    ),
    defineScreen(
      'TeamMember',
      `${STAFF_PATH}/team/members/:userId`,
      () => import('./TeamMemberScreen'),
      'workspace.manage',
    ),
    defineScreen(
      'TransferOwnership',
      `${STAFF_PATH}/team/transfer`,
      () => import('./TransferOwnershipScreen'),
    ),
    defineScreen('Invitations', 'invitations', () => import('./InvitationsScreen')),
  ],
  staffMenuItems: [
    {
      screen: 'Team',
      order: 70,
      labelKey: 'team.title',
      icon: UsersRound,
      permission: 'workspace.manage',
      isAdministrative: true,
    },
  ],
};
