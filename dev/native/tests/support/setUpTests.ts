import '../../../../app/native/polyfills';
import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { requestLog } from './phoneEnvironmentValues';

configure({ asyncUtilTimeout: 120_000 });

const consoleErrors: string[] = [];
// React reports here each error that a boundary catches, including text outside <Text>.
jest.spyOn(console, 'error').mockImplementation((...values) => consoleErrors.push(format(...values)));

beforeEach(() => {
  // The real server's responses and socket events arrive outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  requestLog.length = 0;
});

afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});
