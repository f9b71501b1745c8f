import { jest } from '@jest/globals';

export default { configure: jest.fn(), addEventListener: jest.fn(() => jest.fn()) };
