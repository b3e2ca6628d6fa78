import type { Schemas } from '../api';
import type { PhotoSource, PickResult, Services } from '../native';
import { useUserValue, type Session } from '../session';
import type { ValueDefinition } from '../storage';

// Receipts need this resolution and quality to be read.
const JPEG_OPTIONS = { maxSize: 2048, quality: 85 };

export type PhotoKind = Schemas['PhotoKind'];

export const ASSISTANT_KEYS_BY_KIND = { meal: 'nutrition', receipt: 'money' } as const;

/** A photo that is on the device and not yet in the chat history. This is a stored format. */
export interface PendingPhoto {
  /** The idempotency key of the upload, and later the id of the chat message. */
  id: string;
  fileName: string;
  kind: PhotoKind;
  width: number;
  height: number;
  /** When the photo was chosen, which becomes the time of a meal. */
  sentAt: string;
  /** Null while the photo is queued. */
  error: { status: number; code: string; message: string } | null;
}

export const pendingPhotosValue: ValueDefinition<PendingPhoto[]> = {
  key: 'photos.pending',
  defaultValue: [],
};

/** The queued and refused photos, oldest first. */
export function usePendingPhotos(): PendingPhoto[] {
  return useUserValue(pendingPhotosValue)[0];
}

/** Opens the camera or the library, and queues the chosen photo. */
export async function addPhoto(
  { services, userId, values }: Session,
  kind: PhotoKind,
  source: PhotoSource
): Promise<PickResult['status']> {
  const id = services.generateId();
  const fileName = `${userId}_${id}.jpg`;
  const result = await services.photoDevice.pickPhoto({ ...JPEG_OPTIONS, fileName, source });
  if (result.status === 'picked') {
    const { height, width } = result;
    const sentAt = new Date().toISOString();
    const photo = { error: null, fileName, height, id, kind, sentAt, width };
    await values.set(pendingPhotosValue, [...values.get(pendingPhotosValue), photo]);
  }
  return result.status;
}

export function updatePhoto(
  { values }: Session,
  id: string,
  changes: Partial<PendingPhoto>
): Promise<void> {
  return values.set(
    pendingPhotosValue,
    values
      .get(pendingPhotosValue)
      .map(photo => (photo.id === id ? { ...photo, ...changes } : photo))
  );
}

export function retryPhoto(session: Session, photo: PendingPhoto): Promise<void> {
  // The server repeats a 422 for the same id.
  const id = photo.error?.status === 422 ? session.services.generateId() : photo.id;
  return updatePhoto(session, photo.id, { error: null, id });
}

export async function removePhoto({ services, values }: Session, photo: PendingPhoto) {
  await values.set(
    pendingPhotosValue,
    values.get(pendingPhotosValue).filter(({ id }) => id !== photo.id)
  );
  services.photoDevice.deleteFile(photo.fileName);
}

export async function erasePhotoFiles({ photoDevice }: Services, userId: string): Promise<void> {
  for (const fileName of photoDevice.listFileNames()) {
    if (fileName.startsWith(`${userId}_`)) photoDevice.deleteFile(fileName);
  }
  await photoDevice.clearImageCache();
}
