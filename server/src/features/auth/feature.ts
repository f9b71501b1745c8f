import type { ServerFeature } from '../../feature';
import { signInCodeCollection } from './store';

export const authFeature: ServerFeature = { collections: [signInCodeCollection] };
