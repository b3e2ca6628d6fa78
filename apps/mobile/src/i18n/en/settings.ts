import type { settings as vi } from '../vi/settings';

export const settings: typeof vi = {};
