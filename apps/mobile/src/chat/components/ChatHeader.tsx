import { useNavigation } from '@react-navigation/native';
import { AvatarStack, createThemedStyles, Icon, PressableScale, Text } from '@xomnho/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatDate, formatWeekday, useToday } from '../../format';
import { useUser } from '../../session';
import { listExtensionValues } from '../registry';

// The mean width of a caption's character, and the header's width outside the subtitle.
const CHARACTER_WIDTH = 6.4;
const RESERVED_WIDTH = 180;
const MAX_HEADER_FONT_SCALE = 1.3;

export function ChatHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const { assistantKeys } = useUser();
  const names = assistantKeys.map(key => t(`assistants.${key}.name`)).join(', ');
  const { fontScale, width } = useWindowDimensions();
  const details = listExtensionValues('getHeaderDetail').map(getDetail => getDetail(today, t));
  const date = formatDate(today);
  const buildSubtitle = (dayText: string) => [dayText, ...details].join(' · ');
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const subtitle =
    (['long', 'short'] as const)
      .map(weekdayWidth => buildSubtitle(`${formatWeekday(today, weekdayWidth)}, ${date}`))
      .find(text => text.length * characterWidth <= width - RESERVED_WIDTH) ?? buildSubtitle(date);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t('common.appName')}
        </Text>
        <Text
          variant="caption"
          color="textSubtle"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      </View>
      <PressableScale
        aria-label={t('chat.changeAssistants', { names })}
        style={styles.assistants}
        testID="active-assistants"
        onPress={() => navigation.navigate('assistantPicker')}
      >
        <AvatarStack assistantKeys={assistantKeys} />
        <Icon icon={ChevronDown} size={16} color="textSubtle" />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, size, spacing }) => ({
  assistants: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    boxShadow: shadows.sm.boxShadow,
    flexDirection: 'row',
    gap: spacing[1],
    height: 46,
    paddingLeft: 3,
    paddingRight: spacing[2],
  },
  header: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing[2],
    minHeight: 60,
    paddingBottom: spacing[1],
    paddingHorizontal: size.screenPadding,
  },
  subtitle: { marginTop: -spacing[1] },
  titles: { flex: 1 },
}));
