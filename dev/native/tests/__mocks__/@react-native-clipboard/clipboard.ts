import { jest } from '@jest/globals';

export default { setString: jest.fn() };
