import type { arithmetic as vi } from '../vi/arithmetic';

export const arithmetic: typeof vi = {};
