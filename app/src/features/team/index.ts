export * from './InvitationsNotice';
export * from './LeaveWorkspaceRow';
