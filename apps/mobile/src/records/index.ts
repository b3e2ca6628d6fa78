import type { Feature } from '../session';

export const recordsFeature: Feature = {};
