import { useNavigation } from '@react-navigation/native';
import { Button, useToast } from '@xomnho/design';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MealEditor } from '../../nutrition';
import { useSession, useUser } from '../../session';
import { removePhoto, retryPhoto, type PendingPhoto } from '../pendingPhotos';
import { usePhotoCapture } from '../usePhotoCapture';

// The same file would be refused again.
const RETAKE_CODES = [
  'image_too_large',
  'image_too_small',
  'invalid_image',
  'meal_not_recognized',
  'receipt_unreadable',
];

interface ActionProps {
  photo: PendingPhoto;
}

interface RefusalActionsProps extends ActionProps {
  code: string;
}

function RetakeButton({ photo }: ActionProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { isChecking, sheets, startCapture } = usePhotoCapture(
    photo.kind,
    () => void removePhoto(session, photo)
  );
  return (
    <>
      <Button
        variant="link"
        label={t('photos.retake')}
        loading={isChecking}
        onPress={startCapture}
      />
      {sheets}
    </>
  );
}

function PickDishButton({ photo }: ActionProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const session = useSession();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const isSaved = useRef(false);

  // Removing the photo unmounts the editor, so it waits until the editor has closed.
  function closeEditor(): void {
    setIsEditorOpen(false);
    if (!isSaved.current) return;
    showToast({ title: t('photos.mealSaved') });
    void removePhoto(session, photo);
  }

  return (
    <>
      <Button variant="link" label={t('photos.pickDish')} onPress={() => setIsEditorOpen(true)} />
      {isEditorOpen && (
        <MealEditor onClose={closeEditor} onSaved={() => (isSaved.current = true)} />
      )}
    </>
  );
}

function RetryButtons({ code, photo }: RefusalActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { tier } = useUser();
  return (
    <>
      <Button
        variant="link"
        label={t('common.retry')}
        onPress={() => void retryPhoto(session, photo)}
      />
      {code === 'photo_limit_reached' && tier === 'free' && (
        <Button
          variant="link"
          label={t('subscription.viewPremium')}
          onPress={() => navigation.navigate('paywall')}
        />
      )}
    </>
  );
}

export function RefusalActions({ code, photo }: RefusalActionsProps) {
  return (
    <>
      {RETAKE_CODES.includes(code) ? (
        <RetakeButton photo={photo} />
      ) : (
        <RetryButtons code={code} photo={photo} />
      )}
      {photo.kind === 'meal' && <PickDishButton photo={photo} />}
    </>
  );
}
