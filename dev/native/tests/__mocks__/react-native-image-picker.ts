import { jest } from '@jest/globals';

export const launchCamera = jest.fn();
export const launchImageLibrary = jest.fn();
