import type { ServerFeature } from '../../feature';
import { checkSubscriptionsJob } from './checkSubscriptions';
import { subscriptionCollection } from './store';

export const plansFeature: ServerFeature = {
  collections: [subscriptionCollection],
  jobs: [checkSubscriptionsJob],
};
