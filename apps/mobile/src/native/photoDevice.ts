export type PhotoSource = 'camera' | 'library';

export interface PhotoOptions {
  source: PhotoSource;
  fileName: string;
  /** The limit for the longer side, in pixels. */
  maxSize: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export type PickResult =
  | { status: 'picked'; width: number; height: number }
  | { status: 'cancelled' | 'cameraDenied' | 'cameraUnavailable' };

/** A multipart POST whose `image` part is a stored file. */
export interface FileUpload {
  url: string;
  fileName: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The camera, the photo library, and the app's own directory of photos that await upload. */
export interface PhotoDevice {
  /** Stores the chosen photo under `fileName`, as a JPEG without metadata. */
  pickPhoto: (options: PhotoOptions) => Promise<PickResult>;
  getFileUri: (fileName: string) => string;
  listFileNames: () => string[];
  deleteFile: (fileName: string) => void;
  /** Resolves for any HTTP status. Rejects when the request fails or is aborted. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  /** Removes the downloaded photos of the chat history. */
  clearImageCache: () => Promise<void>;
  openSettings: () => Promise<void>;
}
