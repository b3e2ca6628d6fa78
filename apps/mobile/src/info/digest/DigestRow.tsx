import { createThemedStyles, PressableScale, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api';
import { useOpenLink } from '../useOpenLink';

interface DigestRowProps {
  item: Schemas['DigestItem'];
  index: number;
  hasSummary: boolean;
}

export function DigestRow({ item, index, hasSummary }: DigestRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();

  return (
    <PressableScale
      role="link"
      accessibilityLanguage="vi"
      style={styles.row}
      testID="digest-item"
      onPress={() => openLink(item.url)}
    >
      <View style={styles.number}>
        <Text variant="label" tone="info" maxFontSizeMultiplier={1.2}>
          {index + 1}
        </Text>
      </View>
      <View style={styles.content}>
        <Text variant="bodyStrong">{item.headline}</Text>
        {hasSummary && item.summary !== '' && (
          <Text variant="footnote" color="textMuted">
            {item.summary}
          </Text>
        )}
        <Text variant="caption" tone="info">
          {t('info.source', { source: item.sources.join(', ') })}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ radius, spacing, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing[3],
    paddingVertical: spacing[3],
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    borderRadius: radius.full,
    backgroundColor: tones.info.surface,
  },
  content: { flex: 1 },
}));
