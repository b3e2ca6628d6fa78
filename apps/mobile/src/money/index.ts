import type { Feature } from '../session';

export { moneyChatExtension } from './chat';

export const moneyFeature: Feature = {};
