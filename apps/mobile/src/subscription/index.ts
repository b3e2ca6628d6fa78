import type { Feature } from '../session';

export const subscriptionFeature: Feature = {};
