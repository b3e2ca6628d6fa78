import { IconButton, Illustration, size, spacing } from '@xomnho/design';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_HEIGHT = 64;
const MAX_CHARACTERS_HEIGHT = 154;
// In a shorter header, the lanterns would overlap the characters.
const MIN_HEIGHT_WITH_LANTERNS = 170;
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
    <View style={[styles.header, { height }]}>
      {height >= MIN_HEIGHT_WITH_LANTERNS && (
        <Illustration name="premium-lanterns" width="100%" style={styles.lanterns} />
      )}
      <Illustration
        name="premium"
        width="100%"
        height={Math.min(height, MAX_CHARACTERS_HEIGHT)}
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
  header: { justifyContent: 'flex-end', marginBottom: spacing[1] },
  lanterns: { position: 'absolute', top: 0 },
});
