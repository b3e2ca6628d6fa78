import type { FileSharer } from '../../src/native';

export function createPreviewFileSharer(): FileSharer {
  return {};
}
