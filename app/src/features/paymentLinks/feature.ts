import type { AppFeature } from '../../navigation';

export const paymentLinksFeature: AppFeature = {};
