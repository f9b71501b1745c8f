import { jest } from '@jest/globals';
import type * as Library from '@react-native-documents/picker';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' } satisfies Partial<
  typeof Library.errorCodes
>;
export const isErrorWithCode = (error: object) => 'code' in error;
export const isKnownType = jest.fn();
export const keepLocalCopy = jest.fn();
export const pick = jest.fn();
