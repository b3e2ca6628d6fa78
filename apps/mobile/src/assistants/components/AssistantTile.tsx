import {
  Awning,
  Character,
  createThemedStyles,
  Icon,
  PressableScale,
  Text,
  useIsLargeText,
  useTheme,
  type AssistantKey,
} from '@xomnho/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '../../session';

interface AssistantTileProps {
  assistantKey: AssistantKey;
  /** The current status, shown under the title. Until it loads, the tile describes the assistant. */
  summary?: string;
  onPress: () => void;
}

export function AssistantTile({ assistantKey, summary, onPress }: AssistantTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useTheme().tones[assistantKey];
  const isLargeText = useIsLargeText();
  const isActive = useUser().assistantKeys.includes(assistantKey);

  return (
    <PressableScale
      role="button"
      testID={`assistant-tile-${assistantKey}`}
      style={[styles.tile, isLargeText && styles.fullWidth, { backgroundColor: tone.surface }]}
      onPress={onPress}
    >
      <Awning tone={assistantKey} />
      <View style={[styles.nameBadge, { borderColor: tone.fill }]}>
        <Text variant="label" tone={assistantKey} maxFontSizeMultiplier={1.2}>
          {t(`assistants.${assistantKey}.name`)}
        </Text>
        {isActive && (
          <>
            <Icon icon={CircleCheck} size={13} color="accentText" strokeWidth={2.4} />
            <Text variant="micro" color="accentText" maxFontSizeMultiplier={1.2}>
              {t('hub.active')}
            </Text>
          </>
        )}
      </View>
      <Character
        assistantKey={assistantKey}
        expression="happy"
        size={96}
        style={styles.character}
      />
      <View style={styles.panel}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {t(`hub.${assistantKey}.title`)}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textSubtle" />
        </View>
        <Text variant="caption" color="textMuted" style={styles.summary}>
          {summary ?? t(`hub.${assistantKey}.description`)}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  character: { marginTop: 3, zIndex: 1 },
  fullWidth: { flexBasis: '100%' },
  panel: {
    alignSelf: 'stretch',
    backgroundColor: colors.surface,
    borderRadius: 18,
    flexGrow: 1,
    margin: 6,
    marginTop: -6,
    paddingBottom: 10,
    paddingLeft: spacing[3],
    paddingRight: spacing[2],
    paddingTop: spacing[3],
  },
  nameBadge: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: 10,
    borderWidth: 2,
    flexDirection: 'row',
    gap: spacing[1],
    paddingHorizontal: 10,
    position: 'absolute',
    top: 6,
  },
  summary: { marginTop: -2 },
  tile: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexBasis: '40%',
    flexGrow: 1,
    overflow: 'hidden',
  },
  title: { flex: 1 },
  titleRow: { alignItems: 'center', flexDirection: 'row' },
}));
