import { chatFeature } from './chat';
import { moneyFeature } from './money';
import { recordsFeature } from './records';
import type { Feature } from './session';

export const features: Feature[] = [chatFeature, moneyFeature, recordsFeature];
