import { waitFor } from '@testing-library/react-native';

import { photosFeature } from '../../src/photos';
import { addPhoto, pendingPhotosValue, retryPhoto } from '../../src/photos/pendingPhotos';
import { countRemainingPhotos } from '../../src/photos/quota';
import { PhotoUploader } from '../../src/photos/uploader';
import { getCachedMessages } from '../../src/records';
import type { Session } from '../../src/session';
import { USAGE_QUERY_KEY } from '../../src/subscription';
import { buildMessage } from '../chat/messages';
import { buildErrorResponse } from '../support/FakeServer';
import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';

const RESULT = {
  message: buildMessage({ id: 'photo-1', role: 'user', sequence: 1 }),
  replies: [buildMessage()],
  updatedMessages: [],
};

let stopUploader: () => void = () => undefined;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopUploader();
  jest.useRealTimers();
});

async function launchWithPhoto() {
  const { server, services } = createTestServices();
  const { manager, session } = await launchSession(services, [photosFeature]);
  await addPhoto(session, 'receipt', 'library');
  const device = services.photoDevice;
  const listUploadedIds = () => device.uploadFile.mock.calls.map(([upload]) => upload.fields.id);
  const photoId = listPhotos(session)[0]!.id;
  return { device, listUploadedIds, manager, photoId, server, services, session };
}

function listPhotos(session: Session) {
  return session.values.get(pendingPhotosValue);
}

async function runUploader(session: Session, durationMs = 0) {
  stopUploader = new PhotoUploader(session).startUploads();
  await jest.advanceTimersByTimeAsync(durationMs);
}

test('an uploaded photo joins the history and its file is deleted', async () => {
  const { device, session } = await launchWithPhoto();
  device.addUploadResponse(200, RESULT);

  await runUploader(session);

  expect(getCachedMessages(session.queryClient).map(({ id }) => id)).toEqual([
    'reply-1',
    'photo-1',
  ]);
  expect([listPhotos(session), device.listFileNames()]).toEqual([[], []]);
});

test('after a 202 the result is requested without the file', async () => {
  const { device, photoId, server, session } = await launchWithPhoto();
  device.addUploadResponse(202, { photoId });
  server.setResponse('POST /photos', RESULT);

  await runUploader(session);

  await waitFor(() => expect(listPhotos(session)).toEqual([]));
  expect(server.listRequests('POST /photos').map(({ body }) => body)).toEqual([{ id: photoId }]);
  expect(device.uploadFile).toHaveBeenCalledTimes(1);
});

test('a delayed upload carries the time when the photo was chosen', async () => {
  jest.setSystemTime(new Date('2027-01-12T12:30:00Z'));
  const { device, session } = await launchWithPhoto();
  jest.setSystemTime(new Date('2027-01-13T01:00:00Z'));

  await runUploader(session);

  expect(device.uploadFile.mock.calls[0]?.[0].fields.sentAt).toBe('2027-01-12T12:30:00.000Z');
});

test('the fifth 500 fails the photo', async () => {
  const { device, session } = await launchWithPhoto();
  const body = JSON.stringify({ code: 'internal_error', message: 'Failed' });
  device.uploadFile.mockResolvedValue({ body, status: 500 });

  await runUploader(session, 300_000);

  expect(listPhotos(session)[0]?.error?.code).toBe('internal_error');
  expect(device.uploadFile).toHaveBeenCalledTimes(5);
});

test('a request without progress for 15 s is aborted and repeated with the same id', async () => {
  const { device, listUploadedIds, photoId, session } = await launchWithPhoto();
  device.uploadFile.mockImplementationOnce(
    ({ signal }) => new Promise((_, reject) => (signal.onabort = () => reject(new Error('Abort'))))
  );
  device.addUploadResponse(200, RESULT);

  await runUploader(session, 17_000);

  expect(listUploadedIds()).toEqual([photoId, photoId]);
});

test('progress restarts the timeout', async () => {
  const { device, session } = await launchWithPhoto();
  device.uploadFile.mockImplementationOnce(({ onProgress }) => {
    setTimeout(() => onProgress(0.5), 10_000);
    return new Promise(() => undefined);
  });

  await runUploader(session, 20_000);

  expect(device.uploadFile.mock.calls[0]?.[0].signal.aborted).toBe(false);
});

test('a queued photo is uploaded after a relaunch', async () => {
  const { device, listUploadedIds, photoId, services, session } = await launchWithPhoto();
  session.close();
  device.addUploadResponse(200, RESULT);

  await runUploader((await launchSession(services)).session);

  expect(listUploadedIds()).toEqual([photoId]);
});

test.each([
  [402, 'photo_limit_reached'],
  [422, 'receipt_unreadable'],
  [429, 'photo_attempt_limit_reached'],
])('%i %s keeps the photo and is not repeated', async (status, code) => {
  const { device, session } = await launchWithPhoto();
  device.addUploadResponse(status, { code, message: 'Refused' });

  await runUploader(session, 60_000);

  expect(listPhotos(session)[0]?.error).toEqual({ code, message: 'Refused', status });
  expect(device.uploadFile).toHaveBeenCalledTimes(1);
});

test('a retry after a 422 has a new id', async () => {
  const { device, listUploadedIds, session } = await launchWithPhoto();
  device.addUploadResponse(422, { code: 'photo_analysis_failed', message: 'Refused' });
  await runUploader(session);

  await retryPhoto(session, listPhotos(session)[0]!);

  await waitFor(() => expect(new Set(listUploadedIds()).size).toBe(2));
});

test('sign-out deletes the files', async () => {
  const { device, manager } = await launchWithPhoto();

  await manager.signOut();

  expect(device.listFileNames()).toEqual([]);
});

test('an expired token keeps the file for the next sign-in', async () => {
  const { device, manager, server, session } = await launchWithPhoto();
  device.addUploadResponse(401, { code: 'not_authenticated', message: 'Expired' });
  server.setHandler('POST /auth/refresh', () => buildErrorResponse(401, 'invalid_token'));

  await runUploader(session);

  await waitFor(() => expect(manager.getSession()).toBeNull());
  expect(device.listFileNames()).toHaveLength(1);
});

test("the remaining quota counts queued photos and ignores yesterday's uploads", async () => {
  const { session } = await launchWithPhoto();
  const updatedAt = Date.now() - 24 * 60 * 60 * 1000;

  session.queryClient.setQueryData(
    USAGE_QUERY_KEY,
    { photoLimit: 15, photosToday: 15 },
    { updatedAt }
  );

  expect(countRemainingPhotos(session)).toBe(14);
});
