import { Icon, PressableScale, size, spacing, Text } from '@xomnho/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Expander {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

interface CardFooterProps {
  source: string;
  expander?: Expander;
}

export function CardFooter({ source, expander }: CardFooterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSubtle" style={styles.source}>
        {t('info.source', { source })}
      </Text>
      {expander && (
        <PressableScale
          aria-expanded={expander.isExpanded}
          style={styles.button}
          onPress={() => expander.onChange(!expander.isExpanded)}
        >
          <Text variant="label" tone="info">
            {expander.isExpanded ? t('info.showLess') : expander.label}
          </Text>
          <Icon icon={expander.isExpanded ? ChevronUp : ChevronDown} size={16} tone="info" />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[1],
  },
  source: { flexShrink: 1, paddingVertical: spacing[2] },
  button: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: size.touchTarget },
});
