import { createWebAdapters } from '../../app/web/adapters';
import { mountApp } from '../../app/web/mountApp';
import { LocalGoogleSignInPrompt } from './LocalGoogleSignInPrompt';
import { localPlanBilling } from './localPlanBilling';
import { createStandInPush } from './standInPush';
import { stubWebRtc } from './stubWebRtc';

const adapters = createWebAdapters();

mountApp({
  ...adapters,
  GoogleSignInPrompt: LocalGoogleSignInPrompt,
  planBilling: localPlanBilling,
  push: createStandInPush(adapters.push),
  // `npm run dev:live` sets this variable, because its server has a real media server.
  webRtc: import.meta.env.VITE_HAS_MEDIA_SERVER ? adapters.webRtc : stubWebRtc,
});
