import { readResponse, REQUEST_TIMEOUT_MS, type Schemas } from '../api';
import { getLocale } from '../i18n';
import type { Session } from '../session';
import type { PendingPhoto } from './pendingPhotos';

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
      fields: { id: photo.id, kind: photo.kind },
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
  return { data: json as Schemas['PhotoResult'] | Schemas['PendingPhoto'], error: json, response };
}

/** Resolves with null while the analysis is still running. Throws ApiError or NetworkError. */
export async function uploadPhoto(
  session: Session,
  photo: PendingPhoto,
  onProgress: ProgressListener
): Promise<Schemas['PhotoResult'] | null> {
  const result = await readResponse(
    session.credentials
      .authorize(accessToken => sendRequest(session, photo, accessToken, onProgress))
      .then(parseResponse)
  );
  return 'replies' in result ? result : null;
}
