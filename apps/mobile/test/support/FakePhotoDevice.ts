import type { FileUpload, PhotoDevice, PhotoOptions, PickResult } from '../../src/native';

export class FakePhotoDevice implements PhotoDevice {
  isCameraDenied = false;
  private readonly fileNames = new Set<string>();

  /** Fails like a dropped connection until a test gives it a response. */
  readonly uploadFile = jest.fn((_upload: FileUpload): Promise<{ status: number; body: string }> =>
    Promise.reject(new TypeError('Network request failed'))
  );
  readonly clearImageCache = jest.fn(() => Promise.resolve());
  readonly openSettings = jest.fn(() => Promise.resolve());

  readonly pickPhoto = ({ fileName, source }: PhotoOptions): Promise<PickResult> => {
    if (source === 'camera' && this.isCameraDenied) {
      return Promise.resolve({ status: 'cameraDenied' });
    }
    this.fileNames.add(fileName);
    return Promise.resolve({ status: 'picked', width: 1536, height: 2048 });
  };

  readonly getFileUri = (fileName: string) => `file:///photos/${fileName}`;
  readonly listFileNames = () => [...this.fileNames];
  readonly deleteFile = (fileName: string) => void this.fileNames.delete(fileName);

  addUploadResponse(status: number, body: unknown) {
    this.uploadFile.mockResolvedValueOnce({ status, body: JSON.stringify(body) });
  }
}
