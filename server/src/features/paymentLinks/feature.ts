import type { ServerFeature } from '../../feature';

export const paymentLinksFeature: ServerFeature = {};
