import { createThemedStyles, FadeInView, Illustration } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BOUQUET_SIZE, type Flower } from '../rules/catalog';

const STEM_POSITIONS = [
  { left: 29, top: 12 },
  { left: 12, top: 20 },
  { left: 46, top: 20 },
  { left: 29, top: 32 },
  { left: 13, top: 2 },
  { left: 45, top: 2 },
];

export function BouquetPreview({ bouquet }: { bouquet: Flower[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('flowerShop.order.bouquet', { size: bouquet.length, maximum: MAX_BOUQUET_SIZE });
  return (
    <View accessible aria-label={label} role="img" style={styles.frame}>
      <Illustration name="bouquet-wrap" width={78} />
      {bouquet.map((flower, index) => (
        <FadeInView key={index} style={[styles.stem, STEM_POSITIONS[index]]}>
          <Illustration name={`flower-${flower}`} width={30} />
        </FadeInView>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, tones }) => ({
  frame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: tones.leisure.surface,
  },
  stem: { position: 'absolute' },
}));
