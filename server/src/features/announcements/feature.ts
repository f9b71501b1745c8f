import type { ServerFeature } from '../../feature';

export const announcementsFeature: ServerFeature = {};
