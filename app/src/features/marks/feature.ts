import type { AppFeature } from '../../navigation';

export const marksFeature: AppFeature = {};
