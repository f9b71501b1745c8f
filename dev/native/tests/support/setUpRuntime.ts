/** Installs the globals that React Native installs at startup, which its jest preset leaves out. */
import { randomBytes } from 'node:crypto';
import { jest } from '@jest/globals';
import { Dimensions, NativeModules } from 'react-native';
import { shiftDate } from '../../../testing/shiftDate';
import { WINDOW } from './deviceMetrics';
import { fixture, transports } from './phoneEnvironmentValues';

NativeModules.FileReaderModule = {};
NativeModules.RNGetRandomValues = {
  getRandomBase64: (byteLength: number) => randomBytes(byteLength).toString('base64'),
};
Dimensions.set({ window: WINDOW, screen: WINDOW });
shiftDate(fixture.clockOffsetMs);

jest.requireActual('react-native/Libraries/Core/setUpXHR');
Object.assign(globalThis, transports, { self: globalThis, RN$Bridgeless: true });
// React Native loads each of these on its first read, which would otherwise be in jest's teardown.
for (const name of ['fetch', 'AbortController', 'AbortSignal', 'Blob', 'File', 'FileReader', 'FormData'])
  Reflect.get(globalThis, name);
