import { useNavigation } from '@react-navigation/native';
import { createThemedStyles, Icon, PressableScale, Text } from '@xomnho/design';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <PressableScale
      role="button"
      testID="open-transaction-search"
      style={styles.button}
      onPress={() => navigation.navigate('transactionSearch')}
    >
      <Icon icon={Search} size={18} color="textSubtle" />
      <Text variant="footnote" color="textSubtle" maxFontSizeMultiplier={1.5}>
        {t('money.openSearch')}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  button: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
    paddingHorizontal: spacing[4],
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
