import { clientsClaim } from 'workbox-core';
import { registerAppShell } from './appShell';
import { registerOnDemandAssets } from './onDemandAssets';
import { registerPushHandlers } from './push';

declare const self: ServiceWorkerGlobalScope;

clientsClaim();
// The dev server injects the precache manifest into this file only.
registerAppShell(self.__WB_MANIFEST);
registerOnDemandAssets();
registerPushHandlers();
