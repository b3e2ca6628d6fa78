import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../fileSharer';

function clearSharedDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export function createPhoneFileSharer(): FileSharer {
  return {
    async shareFile({ name, mimeType, content }) {
      // On Android the receiving app reads the file after the sheet closes, so it is deleted
      // only by the next share or by deleteSharedFiles.
      const file = new File(clearSharedDirectory(), name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    deleteSharedFiles() {
      clearSharedDirectory();
      return Promise.resolve();
    },
  };
}
