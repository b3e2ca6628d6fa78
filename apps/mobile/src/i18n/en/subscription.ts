import type { subscription as vi } from '../vi/subscription';

export const subscription: typeof vi = {};
