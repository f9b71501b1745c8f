export * from '../support/apiClient';
export * from '../support/classroom';
export * from '../support/mailCatcher';
export * from '../support/sampleFiles';
export * from '../support/users';
export * from './accessFixture';
export * from './connectSocket';
export * from './startTestServer';
