export { requireOwnershipCapacity } from './createWorkspace';
export { buildLogoPath } from './logoPath';
export * from './usage';
