import type { AppFeature } from '../../navigation';

export const doubtsFeature: AppFeature = {};
