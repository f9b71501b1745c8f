import type { ServerFeature } from '../../feature';

export const analyticsFeature: ServerFeature = {};
