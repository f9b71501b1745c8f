import type { ServerFeature } from '../../feature';

export const plansFeature: ServerFeature = {};
