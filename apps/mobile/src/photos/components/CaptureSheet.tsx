import { useMutation } from '@tanstack/react-query';
import { Badge, Banner, Button, CharacterMessage, Sheet, useIsLargeText } from '@xomnho/design';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSource } from '../../native';
import { useSession } from '../../session';
import { addPhoto, type PhotoKind } from '../pendingPhotos';
import { KindPicker } from './KindPicker';

interface CaptureSheetProps {
  defaultKind: PhotoKind;
  remainingCount: number | null;
  visible: boolean;
  onClose: () => void;
  onQueued?: () => void;
}

/** Stays open below the picker, because iOS cannot present one while a modal is closing. */
export function CaptureSheet(props: CaptureSheetProps) {
  const { defaultKind, onClose, onQueued, remainingCount, visible } = props;
  const { t } = useTranslation();
  const session = useSession();
  const isLargeText = useIsLargeText();
  const [selectedKind, setSelectedKind] = useState<PhotoKind | null>(null);
  const kind = selectedKind ?? defaultKind;
  const [cameraError, setCameraError] = useState<'cameraDenied' | 'cameraUnavailable' | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [wasVisible, setWasVisible] = useState(visible);

  // Reset on opening, so that the content does not change during the exit animation.
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) {
      setCameraError(null);
      setHasFailed(false);
    }
  }

  const photoPick = useMutation({
    mutationFn: (source: PhotoSource) => addPhoto(session, kind, source),
    onMutate: () => setHasFailed(false),
    onError: () => setHasFailed(true),
    onSuccess(status) {
      if (status === 'picked') {
        onClose();
        onQueued?.();
      } else if (status !== 'cancelled') {
        setCameraError(status);
      }
    },
  });

  const getSourceProps = (source: PhotoSource) => ({
    disabled: photoPick.isPending && photoPick.variables !== source,
    label: t(`photos.sources.${source}`),
    loading: photoPick.isPending && photoPick.variables === source,
    onPress: () => photoPick.mutate(source),
  });

  function openSettings(): void {
    onClose();
    void session.services.photoDevice.openSettings();
  }

  const quotaBadge = remainingCount !== null && (
    <View style={styles.quota}>
      <Badge tone="accent" label={t('photos.remaining', { count: remainingCount })} />
    </View>
  );
  const footer = (
    <>
      {hasFailed && <Banner tone="danger" icon={CircleAlert} message={t('photos.pickFailed')} />}
      {!cameraError && <Button icon={Camera} {...getSourceProps('camera')} />}
      <Button
        variant={cameraError ? 'primary' : 'secondary'}
        icon={ImageIcon}
        {...getSourceProps('library')}
      />
      {cameraError === 'cameraDenied' && (
        <Button variant="secondary" label={t('photos.openSettings')} onPress={openSettings} />
      )}
    </>
  );

  return (
    <Sheet
      aria-label={t(cameraError ? 'photos.cameraTitle' : 'photos.title')}
      closeLabel={t('common.close')}
      footer={footer}
      headerActions={!isLargeText && quotaBadge}
      title={cameraError ? undefined : t('photos.title')}
      visible={visible}
      onClose={onClose}
    >
      {cameraError ? (
        <CharacterMessage
          character={{ assistantKey: 'nutrition', expression: 'thinking' }}
          title={t('photos.cameraTitle')}
          message={t(`photos.${cameraError}`)}
        />
      ) : (
        <>
          {isLargeText && quotaBadge}
          <KindPicker value={kind} onChange={setSelectedKind} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ quota: { flexDirection: 'row' } });
