import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../../src/ports/Network';

// The default reachability probe calls a third party's server. The app's own requests show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // `isConnected` is null while the state is unknown, and requests are then worth trying.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
