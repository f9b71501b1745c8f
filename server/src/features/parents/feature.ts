import type { ServerFeature } from '../../feature';

export const parentsFeature: ServerFeature = {};
