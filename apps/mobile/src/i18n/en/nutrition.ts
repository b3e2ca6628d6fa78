import type { nutrition as vi } from '../vi/nutrition';

export const nutrition: typeof vi = {};
