import type { chat as vi } from '../vi/chat';

export const chat: typeof vi = {};
