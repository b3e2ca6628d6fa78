import type { PhotoDevice } from '../../src/native';

export function createPreviewPhotoDevice(): PhotoDevice {
  return {};
}
