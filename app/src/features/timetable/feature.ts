import type { AppFeature } from '../../navigation';

export const timetableFeature: AppFeature = {};
