import type { AppFeature } from '../../navigation';

export const attendanceFeature: AppFeature = {};
