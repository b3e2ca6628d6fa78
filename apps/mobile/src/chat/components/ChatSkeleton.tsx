import { createThemedStyles, Skeleton, type AssistantKey } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Bubble, CharacterRow } from './AssistantBubble';

const EXCHANGES = [
  { userWidth: 150, lineWidths: [200, 120] },
  { userWidth: 230, lineWidths: [220, 190, 90] },
  { userWidth: 180, lineWidths: [170] },
];

export function ChatSkeleton({ assistantKey }: { assistantKey: AssistantKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {EXCHANGES.map(({ lineWidths, userWidth }) => (
        <View key={userWidth} style={styles.exchange}>
          <Skeleton width={userWidth} height={45} radius={22} style={styles.userBubble} />
          <CharacterRow assistantKey={assistantKey} expression="thinking">
            <Bubble>
              <View style={styles.lines}>
                <Skeleton width={40} height={12} />
                {lineWidths.map(width => (
                  <Skeleton key={width} width={width} />
                ))}
              </View>
            </Bubble>
          </CharacterRow>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, size, spacing }) => ({
  exchange: { gap: spacing[3] },
  lines: { gap: 10, paddingVertical: 6 },
  list: {
    flex: 1,
    gap: spacing[3],
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: size.screenPadding,
  },
  userBubble: { alignSelf: 'flex-end', borderBottomRightRadius: radius.xs },
}));
