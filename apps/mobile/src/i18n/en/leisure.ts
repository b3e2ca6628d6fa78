import type { leisure as vi } from '../vi/leisure';

export const leisure: typeof vi = {};
