/** Installs the globals that React Native installs at startup, which its jest preset leaves out. */
import { randomBytes } from 'node:crypto';
import { jest } from '@jest/globals';
import { Dimensions, NativeModules } from 'react-native';
import { WINDOW } from './deviceMetrics';
import { transports } from './phoneEnvironmentValues';

jest.requireActual('react-native/Libraries/Core/setUpXHR');
// React Native's `fetch` installs itself on first use, together with `Headers`, `Request` and `Response`.
Object.assign(globalThis, transports, { fetch: globalThis.fetch, self: globalThis, RN$Bridgeless: true });

NativeModules.FileReaderModule = {};
NativeModules.RNGetRandomValues = {
  getRandomBase64: (byteLength: number) => randomBytes(byteLength).toString('base64'),
};
Dimensions.set({ window: WINDOW, screen: WINDOW });
