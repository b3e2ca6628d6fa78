import type { journal as vi } from '../vi/journal';

export const journal: typeof vi = {};
