import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError, isRetryableError, readResponse } from '../api';
import { mergeMessages } from '../records';
import type { Session } from '../session';
import { Observable } from '../storage';
import { USAGE_QUERY_KEY } from '../subscription';
import { pendingPhotosValue, removePhoto, updatePhoto, type PendingPhoto } from './pendingPhotos';
import { uploadPhoto } from './uploadPhoto';

const RETRY_DELAYS_MS = [2_000, 5_000, 15_000];
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_INTERNAL_ERROR_COUNT = 5;

export interface ActiveUpload {
  photoId: string;
  /** From 0 to 1. At 1 the server is analyzing the photo. */
  progress: number;
}

/** Uploads the pending photos in order. The queue is separate, so it never blocks the outbox. */
export class PhotoUploader extends Observable {
  private activeUpload: ActiveUpload | null = null;
  private isStarted = false;
  private failureCount = 0;
  private internalErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly session: Session) {
    super();
  }

  readonly getActiveUpload = (): ActiveUpload | null => this.activeUpload;

  /** Returns the function that stops the uploader. */
  startUploads(): () => void {
    const { values } = this.session;
    let photos = values.get(pendingPhotosValue);
    const subscriptions = [
      onlineManager.subscribe(isOnline => isOnline && void this.drainQueue()),
      focusManager.subscribe(isFocused => isFocused && void this.drainQueue()),
      values.subscribe(() => {
        const previousPhotos = photos;
        photos = values.get(pendingPhotosValue);
        if (photos !== previousPhotos) void this.drainQueue();
      }),
    ];
    this.isStarted = true;
    void this.drainQueue();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  private findNextPhoto(): PendingPhoto | undefined {
    if (!this.isStarted) return undefined;
    return this.session.values.get(pendingPhotosValue).find(photo => !photo.error);
  }

  private async drainQueue(): Promise<void> {
    if (this.activeUpload) return;
    clearTimeout(this.retryTimer);
    try {
      for (let photo = this.findNextPhoto(); photo; photo = this.findNextPhoto()) {
        await this.sendPhoto(photo);
        this.failureCount = 0;
        this.internalErrorCount = 0;
      }
    } catch {
      const delayMs = RETRY_DELAYS_MS[this.failureCount] ?? MAX_RETRY_DELAY_MS;
      this.failureCount += 1;
      if (this.isStarted) this.retryTimer = setTimeout(() => void this.drainQueue(), delayMs);
    } finally {
      this.setActiveUpload(null);
    }
  }

  /** Throws when the photo has to wait for a retry. */
  private async sendPhoto(photo: PendingPhoto): Promise<void> {
    const { session } = this;
    this.setActiveUpload({ photoId: photo.id, progress: 0 });
    try {
      let result = await uploadPhoto(session, photo, progress => this.advanceProgress(progress));
      // The server holds each request until the analysis ends or its own timeout passes.
      while (this.isStarted && !('replies' in result)) {
        result = await readResponse(session.api.POST('/photos', { body: { id: photo.id } }));
      }
      if (!this.isStarted || !('replies' in result)) return;
      await mergeMessages(session, result);
      await removePhoto(session, photo);
    } catch (error) {
      if (error instanceof ApiError && error.status === 500) this.internalErrorCount += 1;
      if (!(error instanceof ApiError) || this.shouldRetry(error)) throw error;
      const { code, message, status } = error;
      await updatePhoto(session, photo.id, { error: { code, message, status } });
    }
    void session.queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
  }

  private shouldRetry(error: ApiError): boolean {
    // The attempt limit is a 429 that lasts until the next day, so the user has to see it.
    if (error.code === 'photo_attempt_limit_reached') return false;
    return isRetryableError(error) && this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT;
  }

  /** Progress never decreases, although a request is repeated after a token refresh. */
  private advanceProgress(progress: number): void {
    const upload = this.activeUpload;
    if (upload && progress > upload.progress) this.setActiveUpload({ ...upload, progress });
  }

  private setActiveUpload(upload: ActiveUpload | null): void {
    this.activeUpload = upload;
    this.notifyListeners();
  }
}

const uploaders = new WeakMap<Session, PhotoUploader>();

export function getPhotoUploader(session: Session): PhotoUploader {
  const uploader = uploaders.get(session) ?? new PhotoUploader(session);
  uploaders.set(session, uploader);
  return uploader;
}
