import type { ServerFeature } from '../../feature';

export const marksFeature: ServerFeature = {};
