import type { reminders as vi } from '../vi/reminders';

export const reminders: typeof vi = {};
