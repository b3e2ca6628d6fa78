import type { debts as vi } from '../vi/debts';

export const debts: typeof vi = {};
