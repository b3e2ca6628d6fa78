import type { ChatExtension } from '../records';
import type { Feature } from '../session';

export const photosChatExtension: ChatExtension = {};
export const photosFeature: Feature = {};
