import type { ServerFeature } from '../../feature';

export const timetableFeature: ServerFeature = {};
