import type { ServerFeature } from '../../feature';

export const doubtsFeature: ServerFeature = {};
