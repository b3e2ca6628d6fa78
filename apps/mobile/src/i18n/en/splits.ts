import type { splits as vi } from '../vi/splits';

export const splits: typeof vi = {};
