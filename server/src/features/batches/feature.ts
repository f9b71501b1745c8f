import type { ServerFeature } from '../../feature';
import { batchCollection } from './store';

export const batchesFeature: ServerFeature = { collections: [batchCollection] };
