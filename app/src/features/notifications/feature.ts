import type { AppFeature } from '../../navigation';

export const notificationsFeature: AppFeature = {};
