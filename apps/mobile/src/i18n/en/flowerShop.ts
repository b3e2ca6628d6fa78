import type { flowerShop as vi } from '../vi/flowerShop';

export const flowerShop: typeof vi = {};
