import type { AppFeature } from '../../navigation';

export const teamFeature: AppFeature = {};
