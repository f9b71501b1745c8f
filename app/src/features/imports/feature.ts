import type { AppFeature } from '../../navigation';

export const importsFeature: AppFeature = {};
