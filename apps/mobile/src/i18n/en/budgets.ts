import type { budgets as vi } from '../vi/budgets';

export const budgets: typeof vi = {};
