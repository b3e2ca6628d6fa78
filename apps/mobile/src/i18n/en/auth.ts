import type { auth as vi } from '../vi/auth';

export const auth: typeof vi = {};
