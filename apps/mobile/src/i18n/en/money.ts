import type { money as vi } from '../vi/money';

export const money: typeof vi = {};
