import { Illustration, Logo, size, spacing, Text, useIsLargeText } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactLayout } from '../useIsCompactLayout';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';

const STREET_ASPECT_RATIO = 390 / 260;
/** The compact layout crops the sky above the roofs. */
const COMPACT_STREET_ASPECT_RATIO = 390 / 244;

export function SignInHero() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <View style={[styles.hero, isLargeText && styles.largeTextHero]}>
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? 44 : 76} />
        <Text role="heading" variant="amount" maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </Text>
      </View>
      {!isKeyboardVisible && (
        <>
          <Text
            align="center"
            color="textMuted"
            maxFontSizeMultiplier={1.5}
            style={[styles.tagline, isCompact && styles.compactTagline]}
          >
            {t('auth.tagline')}
          </Text>
          <Illustration
            contentFit="cover"
            contentPosition="bottom"
            height={width / (isCompact ? COMPACT_STREET_ASPECT_RATIO : STREET_ASPECT_RATIO)}
            name="street"
            width="100%"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  compactBrand: { flexDirection: 'row', gap: spacing[2] },
  compactTagline: { marginBottom: spacing[1], marginTop: 0 },
  hero: { alignItems: 'center', paddingTop: spacing[6] },
  // Clears the language button, which is then wide enough to reach the name.
  largeTextHero: { paddingTop: size.touchTarget },
  tagline: { marginBottom: spacing[4], marginTop: -spacing[1], paddingHorizontal: spacing[4] },
});
