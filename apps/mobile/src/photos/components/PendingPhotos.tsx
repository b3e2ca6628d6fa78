import { Banner, Button, FadeInView, ProgressBar, spacing, Text } from '@xomnho/design';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCachedMessages, StatusNote } from '../../records';
import { useSession } from '../../session';
import {
  ASSISTANT_KEYS_BY_KIND,
  removePhoto,
  usePendingPhotos,
  type PendingPhoto,
} from '../pendingPhotos';
import { getPhotoUploader } from '../uploader';
import { PhotoBubble } from './PhotoBubble';
import { RefusalActions } from './RefusalActions';

function UploadProgress({ photo, progress }: { photo: PendingPhoto; progress: number }) {
  const { t } = useTranslation();
  const assistantKey = ASSISTANT_KEYS_BY_KIND[photo.kind];
  const label =
    progress < 1
      ? t('photos.uploading', { percent: Math.floor(progress * 100) })
      : t(`photos.analyzing.${photo.kind}`);
  return (
    <>
      <ProgressBar label={label} style={styles.progress} tone={assistantKey} value={progress} />
      <Text variant="caption" color="textSubtle">
        {label}
      </Text>
    </>
  );
}

function PendingPhotoRow({ photo }: { photo: PendingPhoto }) {
  const { t } = useTranslation();
  const session = useSession();
  const uploader = getPhotoUploader(session);
  const upload = useSyncExternalStore(uploader.subscribe, uploader.getActiveUpload);
  const uri = session.services.photoDevice.getFileUri(photo.fileName);
  const isUploading = !photo.error && upload?.photoId === photo.id;

  return (
    <FadeInView style={styles.row} testID="pending-photo">
      <PhotoBubble aspectRatio={photo.width / photo.height} source={{ uri }} />
      {isUploading ? (
        <UploadProgress photo={photo} progress={upload.progress} />
      ) : (
        <>
          {photo.error && (
            <Banner
              tone="danger"
              character={{
                assistantKey: ASSISTANT_KEYS_BY_KIND[photo.kind],
                expression: 'concerned',
              }}
              message={photo.error.message}
              style={styles.refusal}
            />
          )}
          <View style={styles.actions}>
            {!photo.error && (
              <View style={styles.status}>
                <StatusNote status="waiting" text={t('records.waitingToSend')} />
              </View>
            )}
            <Button
              variant="link"
              tone="neutral"
              label={t('photos.discard')}
              onPress={() => void removePhoto(session, photo)}
            />
            {photo.error && <RefusalActions code={photo.error.code} photo={photo} />}
          </View>
        </>
      )}
    </FadeInView>
  );
}

export function PendingPhotos() {
  const { queryClient } = useSession();
  // A live update can put the photo in the history before the upload's response arrives.
  return usePendingPhotos()
    .filter(photo => !getCachedMessages(queryClient).some(({ id }) => id === photo.id))
    .map(photo => <PendingPhotoRow key={photo.fileName} photo={photo} />);
}

const styles = StyleSheet.create({
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing[2],
    marginRight: -spacing[2],
  },
  progress: { marginTop: spacing[1], width: 120 },
  refusal: { alignSelf: 'stretch', marginTop: spacing[2] },
  row: { alignItems: 'flex-end', gap: spacing[1], paddingTop: spacing[3] },
  status: { flexShrink: 1, marginRight: spacing[2] },
});
