import type { AppFeature } from '../../navigation';

export const parentsFeature: AppFeature = {};
