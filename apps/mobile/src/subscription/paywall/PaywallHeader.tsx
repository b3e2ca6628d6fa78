import { IconButton, Illustration, size, spacing } from '@xomnho/design';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_HEIGHT = 64;
const MIN_CROPPED_HEIGHT = 120;
const MAX_HEIGHT = 186;
const CONTENT_HEIGHT = 575;
// A banner replaces the tagline, and is taller by this much.
const EXTRA_BANNER_HEIGHT = 46;

/** The stores require the price and the terms to be visible, so the decoration shrinks first. */
export function usePaywallLayout(hasBanner: boolean): {
  headerHeight: number;
  hasTagline: boolean;
} {
  const insets = useSafeAreaInsets();
  const { fontScale, height } = useWindowDimensions();
  const contentHeight =
    (CONTENT_HEIGHT + (hasBanner ? EXTRA_BANNER_HEIGHT : 0)) * Math.max(fontScale, 1);
  const freeHeight = height - insets.top - insets.bottom - contentHeight;
  return {
    hasTagline: !hasBanner && freeHeight >= MIN_HEIGHT,
    headerHeight: Math.min(Math.max(freeHeight, MIN_HEIGHT), MAX_HEIGHT),
  };
}

interface PaywallHeaderProps {
  height: number;
  onClose: () => void;
}

/** Pinned above the scrolling content, so that the close button never covers a price. */
export function PaywallHeader({ height, onClose }: PaywallHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Illustration
        name="premium"
        width="100%"
        height={height}
        contentFit={height < MIN_CROPPED_HEIGHT ? 'contain' : 'cover'}
        contentPosition="bottom"
      />
      <View style={styles.closeButton}>
        <IconButton icon={X} label={t('common.close')} variant="surface" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { left: size.screenPadding, position: 'absolute', top: spacing[1] },
  header: { marginBottom: spacing[1] },
});
