import type { AppFeature } from '../../navigation';

export const studentsFeature: AppFeature = {};
