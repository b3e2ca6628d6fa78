import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { FileUpload, PhotoDevice, PhotoOptions, PickResult } from '../photoDevice';

const DIRECTORY_NAME = 'pending-photos';

// The system can empty the cache directory, where the resizer writes.
function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

// Built on each use, because iOS changes the container's path when the app is updated.
function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

async function storeResizedPhoto(uri: string, options: PhotoOptions): Promise<PickResult> {
  const { fileName, maxSize, quality } = options;
  const [rotation, outputPath, keepMetadata] = [0, null, false];
  // Always encoded again: iOS can label HEIC data as JPEG.
  const resized = await ImageResizer.createResizedImage(
    uri,
    maxSize,
    maxSize,
    'JPEG',
    quality,
    rotation,
    outputPath,
    keepMetadata,
    { onlyScaleDown: true }
  );
  getDirectory().create({ idempotent: true });
  await new File(resized.uri).move(getFile(fileName));
  return { status: 'picked', width: resized.width, height: resized.height };
}

async function pickPhoto(options: PhotoOptions): Promise<PickResult> {
  const isCamera = options.source === 'camera';
  if (isCamera) {
    // The picker does not report a denial; on iOS it shows a black preview.
    const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    const result = await request(permission);
    if (result === RESULTS.UNAVAILABLE) return { status: 'cameraUnavailable' };
    if (result !== RESULTS.GRANTED) return { status: 'cameraDenied' };
  }
  const response = await (isCamera ? launchCamera : launchImageLibrary)({ mediaType: 'photo' });
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'camera_unavailable') return { status: 'cameraUnavailable' };
  const uri = response.assets?.[0]?.uri;
  if (!uri) throw new Error(`The image picker returned no asset: errorCode=${response.errorCode}`);
  try {
    return await storeResizedPhoto(uri, options);
  } finally {
    // The picker's copy still has its metadata. It is in tmp/ on iOS and in the cache on Android,
    // where any other URI is the user's original.
    if (Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  }
}

function uploadFile({ fields, fileName, headers, onProgress, signal, url }: FileUpload) {
  return getFile(fileName).upload(url, {
    fieldName: 'image',
    headers,
    mimeType: 'image/jpeg',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    parameters: fields,
    // A background session waits for a connection instead of failing.
    sessionType: 'foreground',
    signal,
    uploadType: UploadType.MULTIPART,
  });
}

export function createPhonePhotoDevice(): PhotoDevice {
  return {
    async clearImageCache() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
    deleteFile: fileName => deleteIfPresent(getFile(fileName)),
    getFileUri: fileName => getFile(fileName).uri,
    listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(file => file.name) : [];
    },
    openSettings: () => Linking.openSettings(),
    pickPhoto,
    uploadFile,
  };
}
