export { deleteInvitation } from './invitations';
export { removeMember } from './members';
export * from './store';
