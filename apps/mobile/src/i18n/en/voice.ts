import type { voice as vi } from '../vi/voice';

export const voice: typeof vi = {};
