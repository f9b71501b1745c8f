export { findOrCreateUserByEmail } from './findOrCreateUser';
export * from './revokeCredentials';
