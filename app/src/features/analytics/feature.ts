import type { AppFeature } from '../../navigation';

export const analyticsFeature: AppFeature = {};
