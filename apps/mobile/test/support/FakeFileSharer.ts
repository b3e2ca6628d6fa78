import type { FileSharer, SharedFile } from '../../src/native';

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: SharedFile[] = [];

  shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  deleteSharedFiles() {
    this.sharedFiles.length = 0;
    return Promise.resolve();
  }
}
