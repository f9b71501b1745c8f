import type { ServerFeature } from '../../feature';
import { activityCollection } from './store';

export const activityFeature: ServerFeature = { collections: [activityCollection] };
