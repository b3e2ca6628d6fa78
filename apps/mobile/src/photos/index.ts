import { useEffect } from 'react';

import type { ChatExtension } from '../records';
import { useSession, type Feature } from '../session';
import { ComposerPhotoButton } from './components/CaptureButtons';
import { PendingPhotos } from './components/PendingPhotos';
import { PhotoAttachment } from './components/PhotoAttachment';
import { erasePhotoFiles } from './pendingPhotos';
import { getPhotoUploader } from './uploader';

export { MealPhotoButton } from './components/CaptureButtons';
export { usePendingPhotos } from './pendingPhotos';

function PhotoUploads() {
  const session = useSession();
  useEffect(() => getPhotoUploader(session).startUploads(), [session]);
  return null;
}

export const photosChatExtension: ChatExtension = {
  attachments: {
    photo: { Component: PhotoAttachment },
    // The transaction card of the same message draws the receipt.
    receipt: { Component: () => null },
  },
  ComposerFieldButton: ComposerPhotoButton,
  PendingMessages: PendingPhotos,
};

export const photosFeature: Feature = {
  eraseUserFiles: erasePhotoFiles,
  SessionEffects: PhotoUploads,
};
