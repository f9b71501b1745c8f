import { Alert } from 'react-native';
import { createNativeAdapters } from '../../app/native/adapters';
import type { DeviceAdapters } from '../../app/src/ports/DeviceAdapters';
import { LocalGoogleSignInPrompt } from '../app/LocalGoogleSignInPrompt';
import { createLocalPlanBilling } from '../app/localPlanBilling';
import { stubWebRtc } from '../app/stubWebRtc';
import { createStandInPush } from './standInPush';

/** The phone's real adapters, with a stand-in for each service that the dev server also replaces. */
export function createDevAdapters(serverUrl: string): DeviceAdapters {
  const adapters = createNativeAdapters(serverUrl);
  return {
    ...adapters,
    GoogleSignInPrompt: LocalGoogleSignInPrompt,
    planBilling: createLocalPlanBilling(adapters.storage, (message) => Alert.alert(message)),
    push: createStandInPush(adapters.storage),
    webRtc: { ...stubWebRtc, captureScreen: null },
  };
}
