import { createThemedStyles, IconButton, Text } from '@xomnho/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addLocalMonths, formatMonth, type LocalMonth } from '../../format';

interface MonthSwitcherProps {
  month: LocalMonth;
  onChange: (month: LocalMonth) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={t('money.previousMonth')}
        onPress={() => onChange(addLocalMonths(month, -1))}
      />
      <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.label}>
        {formatMonth(month, 'short')}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={t('money.nextMonth')}
        onPress={() => onChange(addLocalMonths(month, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.sm.boxShadow,
  },
  label: { marginHorizontal: -spacing[2], pointerEvents: 'none' },
}));
