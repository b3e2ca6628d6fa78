import type { Notifier } from '../notifier';

export function createPhoneNotifier(): Notifier {
  return {};
}
