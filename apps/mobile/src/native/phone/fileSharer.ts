import type { FileSharer } from '../fileSharer';

export function createPhoneFileSharer(): FileSharer {
  return {};
}
