import type { ServerFeature } from '../../feature';
import { liveSessionCollection } from './store';

export const liveFeature: ServerFeature = { collections: [liveSessionCollection] };
