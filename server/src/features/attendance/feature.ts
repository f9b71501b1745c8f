import type { ServerFeature } from '../../feature';

export const attendanceFeature: ServerFeature = {};
