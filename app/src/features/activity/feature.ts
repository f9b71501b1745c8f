import type { AppFeature } from '../../navigation';

export const activityFeature: AppFeature = {};
