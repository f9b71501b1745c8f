import type { AppFeature } from '../../navigation';

export const announcementsFeature: AppFeature = {};
