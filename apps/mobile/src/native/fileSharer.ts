export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the share sheet. A dismissed sheet is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` has left on the device. */
  deleteSharedFiles(): Promise<void>;
}
