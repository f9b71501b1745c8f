import { jest } from '@jest/globals';

export const Images = { loadFromFileAsync: jest.fn() };
