import type { hub as vi } from '../vi/hub';

export const hub: typeof vi = {};
