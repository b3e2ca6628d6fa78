import type { FileUpload, PhotoDevice, PhotoOptions, PickResult } from '../../src/native';

// A file is a data URL in localStorage, so that it survives a reload.
const KEY_PREFIX = 'xomnho.photo.';

function getFileUri(fileName: string): string {
  return localStorage.getItem(KEY_PREFIX + fileName) ?? '';
}

function chooseFile(isCamera: boolean): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  if (isCamera) input.setAttribute('capture', 'environment');
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickPhoto(options: PhotoOptions): Promise<PickResult> {
  const isCamera = options.source === 'camera';
  if (isCamera && (await navigator.permissions.query({ name: 'camera' })).state === 'denied') {
    return { status: 'cameraDenied' };
  }
  const file = await chooseFile(isCamera);
  if (!file) return { status: 'cancelled' };

  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, options.maxSize / Math.max(bitmap.width, bitmap.height));
  const size = {
    width: Math.round(bitmap.width * scale),
    height: Math.round(bitmap.height * scale),
  };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  const dataUrl = canvas.toDataURL('image/jpeg', options.quality / 100);
  localStorage.setItem(KEY_PREFIX + options.fileName, dataUrl);
  return { status: 'picked', ...size };
}

async function uploadFile(upload: FileUpload): Promise<{ status: number; body: string }> {
  const form = new FormData();
  for (const [name, value] of Object.entries(upload.fields)) form.append(name, value);
  form.append('image', await (await fetch(getFileUri(upload.fileName))).blob(), upload.fileName);

  // fetch() does not report the progress of an upload.
  const request = new XMLHttpRequest();
  request.open('POST', upload.url);
  for (const [name, value] of Object.entries(upload.headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total);
  upload.signal.addEventListener('abort', () => request.abort());
  return new Promise((resolve, reject) => {
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onloadend = () => reject(new Error(`POST ${upload.url} did not complete`));
    request.send(form);
  });
}

export function createPreviewPhotoDevice(): PhotoDevice {
  return {
    // The browser keys its cache by the Authorization header.
    clearImageCache: () => Promise.resolve(),
    deleteFile: fileName => localStorage.removeItem(KEY_PREFIX + fileName),
    getFileUri,
    listFileNames: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    openSettings: () => Promise.resolve(alert("Allow the camera in the browser's site settings.")),
    pickPhoto,
    uploadFile,
  };
}
