import { jest } from '@jest/globals';

export const getApps = jest.fn(() => [{ name: '[DEFAULT]' }]);
