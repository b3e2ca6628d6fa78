import { createThemedStyles, Icon, PressableScale, Sheet } from '@xomnho/design';
import { Image, type ImageSource } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const THUMBNAIL_HEIGHT = 120;
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 1.6;

interface PhotoBubbleProps {
  source: ImageSource;
  aspectRatio: number;
  onError?: () => void;
}

/** A thumbnail that opens the whole photo, so that a card can be checked against it. */
export function PhotoBubble({ aspectRatio, onError, source }: PhotoBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const thumbnailRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <>
      <PressableScale
        role="button"
        aria-label={t('photos.view')}
        style={[styles.thumbnail, { width: THUMBNAIL_HEIGHT * thumbnailRatio }]}
        testID="photo-message"
        onPress={() => setIsViewerVisible(true)}
      >
        <Icon icon={ImageIcon} size={28} color="textSubtle" />
        <Image source={source} style={StyleSheet.absoluteFill} onError={onError} />
      </PressableScale>
      <Sheet
        closeLabel={t('common.close')}
        title={t('photos.viewerTitle')}
        visible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      >
        <Image
          accessibilityLabel={t('photos.viewerTitle')}
          source={source}
          style={[styles.fullPhoto, { aspectRatio }]}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  fullPhoto: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
    width: '100%',
  },
  thumbnail: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderBottomRightRadius: radius.xs,
    borderColor: colors.border,
    borderRadius: 22,
    borderWidth: 1,
    height: THUMBNAIL_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
