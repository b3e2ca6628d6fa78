import type { vocabulary as vi } from '../vi/vocabulary';

export const vocabulary: typeof vi = {};
