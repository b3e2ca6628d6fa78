import type { info as vi } from '../vi/info';

export const info: typeof vi = {};
