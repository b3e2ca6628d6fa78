import { Illustration, Logo, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsKeyboardVisible } from '../useIsKeyboardVisible';

const STREET_ASPECT_RATIO = 390 / 260;
const MIN_STREET_HEIGHT = 110;
const HEIGHT_WITHOUT_STREET = 510;

export function SignInHero() {
  const { t } = useTranslation();
  const { height, width } = useWindowDimensions();
  // The street gives up its height so that the form stays in view.
  const isKeyboardVisible = useIsKeyboardVisible();
  const streetHeight = Math.min(
    width / STREET_ASPECT_RATIO,
    Math.max(height - HEIGHT_WITHOUT_STREET, MIN_STREET_HEIGHT)
  );

  return (
    <View style={styles.hero}>
      <Logo size={76} />
      <Text role="heading" variant="amount" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </Text>
      {!isKeyboardVisible && (
        <>
          <Text align="center" color="textMuted" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
          <Illustration
            contentFit="cover"
            contentPosition="bottom"
            height={streetHeight}
            name="street"
            width="100%"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: spacing[6] },
  tagline: { marginBottom: spacing[4], marginTop: -spacing[1], paddingHorizontal: spacing[4] },
});
