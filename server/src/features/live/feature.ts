import type { ServerFeature } from '../../feature';

export const liveFeature: ServerFeature = {};
