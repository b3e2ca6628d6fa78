import { readResponse, REQUEST_TIMEOUT_MS, type Schemas } from '../api';
import { getLocale } from '../i18n';
import type { Session } from '../session';
import type { PendingPhoto } from './pendingPhotos';

/** It has no `replies` while the analysis is running. */
type UploadResponse = Schemas['PhotoResult'] | Schemas['PendingPhoto'];
type ProgressListener = (fraction: number) => void;

async function sendRequest(
  { services }: Session,
  photo: PendingPhoto,
  accessToken: string,
  onProgress: ProgressListener
) {
  const controller = new AbortController();
  const startTimeout = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timeout = startTimeout();
  try {
    return await services.photoDevice.uploadFile({
      fields: { id: photo.id, kind: photo.kind, sentAt: photo.sentAt },
      fileName: photo.fileName,
      headers: { 'Accept-Language': getLocale(), Authorization: `Bearer ${accessToken}` },
      // The timeout counts from the last progress, so that a slow connection can finish.
      onProgress(fraction) {
        clearTimeout(timeout);
        timeout = startTimeout();
        onProgress(fraction);
      },
      signal: controller.signal,
      url: `${services.apiUrl}/photos`,
    });
  } finally {
    clearTimeout(timeout);
  }
}

function parseResponse({ body, status }: { body: string; status: number }) {
  const json: unknown = JSON.parse(body);
  const response = { headers: new Headers(), ok: status === 200 || status === 202, status };
  return { data: json as UploadResponse, error: json, response };
}

/** Throws ApiError or NetworkError. */
export function uploadPhoto(
  session: Session,
  photo: PendingPhoto,
  onProgress: ProgressListener
): Promise<UploadResponse> {
  return readResponse(
    session.credentials
      .authorize(accessToken => sendRequest(session, photo, accessToken, onProgress))
      .then(parseResponse)
  );
}
