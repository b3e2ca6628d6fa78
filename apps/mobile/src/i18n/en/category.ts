import type { category as vi } from '../vi/category';

export const category: typeof vi = {};
