import type { ServerFeature } from '../../feature';

export const importsFeature: ServerFeature = {};
