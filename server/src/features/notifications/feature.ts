import type { ServerFeature } from '../../feature';
import { notificationDispatchCollection } from './store';

export const notificationsFeature: ServerFeature = { collections: [notificationDispatchCollection] };
