import type { ServerFeature } from '../../feature';
import { studentCollection } from './store';

export const studentsFeature: ServerFeature = { collections: [studentCollection] };
