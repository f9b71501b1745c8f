import type { AppFeature } from '../../navigation';

export const liveFeature: AppFeature = {};
