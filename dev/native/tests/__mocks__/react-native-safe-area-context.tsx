import { jest } from '@jest/globals';
import type * as Library from 'react-native-safe-area-context';
import { SAFE_AREA_INSETS, WINDOW } from '../support/deviceMetrics';

const library = jest.requireActual<typeof Library>('react-native-safe-area-context');
const METRICS = {
  insets: SAFE_AREA_INSETS,
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
};

function SafeAreaProvider(props: Library.SafeAreaProviderProps) {
  return <library.SafeAreaProvider {...props} initialMetrics={METRICS} />;
}

module.exports = { ...library, SafeAreaProvider };
