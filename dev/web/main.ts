import { createWebAdapters } from '../../app/web/adapters';
import { mountApp } from '../../app/web/mountApp';
import { LocalGoogleSignInPrompt } from '../app/LocalGoogleSignInPrompt';
import { createLocalPlanBilling } from '../app/localPlanBilling';
import { stubWebRtc } from '../app/stubWebRtc';
import { createStandInPush } from './standInPush';

const adapters = createWebAdapters();

mountApp({
  ...adapters,
  GoogleSignInPrompt: LocalGoogleSignInPrompt,
  planBilling: createLocalPlanBilling(adapters.storage, (message) => window.alert(message)),
  push: createStandInPush(adapters.push),
  // `npm run dev:live` sets this variable, because its server has a real media server.
  webRtc: import.meta.env.VITE_HAS_MEDIA_SERVER ? adapters.webRtc : stubWebRtc,
});
