export { findOrCreateUserByEmail } from './findOrCreateUser';
