import type { picker as vi } from '../vi/picker';

export const picker: typeof vi = {};
