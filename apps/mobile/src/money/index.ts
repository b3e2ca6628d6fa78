import type { Feature } from '../session';

export const moneyFeature: Feature = {};
