import { jest } from '@jest/globals';

export default { open: jest.fn() };
