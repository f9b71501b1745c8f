import { clientsClaim } from 'workbox-core';
import { registerAppShell } from './appShell';
import { registerOnDemandAssets } from './onDemandAssets';
import { registerPushHandlers } from './push';

clientsClaim();
registerAppShell();
registerOnDemandAssets();
registerPushHandlers();
