import { clientsClaim } from 'workbox-core';
import { registerAppShell } from './appShell';
import { registerOnDemandAssets } from './onDemandAssets';

clientsClaim();
registerAppShell();
registerOnDemandAssets();
