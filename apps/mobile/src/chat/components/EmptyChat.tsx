import {
  Avatar,
  Character,
  Chip,
  createThemedStyles,
  Icon,
  Text,
  useIsLargeText,
  type AssistantKey,
} from '@xomnho/design';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useUser } from '../../session';
import { listExtensionValues } from '../registry';
import { selectSuggestions } from '../suggestions';

const LEADING_SIZE = 36;

function WelcomeScene({ assistantKeys }: { assistantKeys: AssistantKey[] }) {
  const styles = useStyles();
  const [centerKey, leftKey, rightKey] = assistantKeys;
  return (
    <View style={styles.scene}>
      <View style={styles.arch} />
      <View style={styles.ground} />
      <View style={styles.characters}>
        {leftKey && <Character assistantKey={leftKey} size={100} style={styles.leftCharacter} />}
        {centerKey && <Character assistantKey={centerKey} expression="celebrating" size={124} />}
        {rightKey && <Character assistantKey={rightKey} size={100} />}
      </View>
    </View>
  );
}

export function EmptyChat({ onSend }: { onSend: (text: string) => Promise<void> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { assistantKeys } = useUser();
  const sentenceSeparator = useIsLargeText() ? ' ' : '\n';
  const suggestions = selectSuggestions(listExtensionValues('suggestions').flat(), assistantKeys);

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      testID="empty-chat"
    >
      <WelcomeScene assistantKeys={assistantKeys} />
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} align="center">
        {t('chat.welcomeTitle')}
      </Text>
      <Text color="textMuted" align="center">
        {[t('chat.welcomeMessage'), t('chat.suggestionsIntro')].join(sentenceSeparator)}
      </Text>
      <View style={styles.suggestions}>
        {suggestions.map(({ assistantKey, getText, icon }) => (
          <Chip
            key={getText(t)}
            label={getText(t)}
            leading={
              assistantKey ? (
                <Avatar assistantKey={assistantKey} size={LEADING_SIZE} />
              ) : (
                <View style={styles.iconCircle}>
                  {icon && <Icon icon={icon} size={18} color="accentText" />}
                </View>
              )
            }
            trailing={<Icon icon={ArrowUpRight} size={18} color="textSubtle" />}
            style={styles.suggestion}
            onPress={() => void onSend(getText(t))}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  arch: {
    alignSelf: 'center',
    backgroundColor: colors.accentSurface,
    borderTopLeftRadius: 130,
    borderTopRightRadius: 130,
    bottom: 8,
    height: 130,
    position: 'absolute',
    width: 260,
  },
  characters: { alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'center' },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: size.screenPadding,
  },
  ground: {
    backgroundColor: colors.surfaceStrong,
    borderRadius: radius.full,
    bottom: 0,
    height: 8,
    position: 'absolute',
    width: '100%',
  },
  iconCircle: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: radius.full,
    height: LEADING_SIZE,
    justifyContent: 'center',
    width: LEADING_SIZE,
  },
  leftCharacter: { marginRight: -spacing[2] },
  scene: {
    height: 140,
    justifyContent: 'flex-end',
    marginBottom: spacing[4],
    maxWidth: 326,
    width: '100%',
  },
  suggestion: { minHeight: 48, paddingLeft: 5 },
  suggestions: {
    gap: spacing[2],
    marginTop: spacing[4],
    maxWidth: 326,
    width: '100%',
  },
}));
