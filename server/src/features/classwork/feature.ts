import type { ServerFeature } from '../../feature';
import { contentCollection, submissionCollection } from './store';

export const classworkFeature: ServerFeature = { collections: [contentCollection, submissionCollection] };
