import type { PhotoDevice } from '../photoDevice';

export function createPhonePhotoDevice(): PhotoDevice {
  return {};
}
