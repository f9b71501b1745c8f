import { jest } from '@jest/globals';

export default { start: jest.fn(), stop: jest.fn() };
