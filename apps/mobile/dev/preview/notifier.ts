import type { Notifier } from '../../src/native';

export function createPreviewNotifier(): Notifier {
  return {};
}
