import type { photos as vi } from '../vi/photos';

export const photos: typeof vi = {};
