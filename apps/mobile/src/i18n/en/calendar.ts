import type { calendar as vi } from '../vi/calendar';

export const calendar: typeof vi = {};
