import type { FileSharer } from '../../src/native';

/** Downloads the file, in place of the share sheet. */
export function createPreviewFileSharer(): FileSharer {
  return {
    shareFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },
    deleteSharedFiles: () => Promise.resolve(),
  };
}
