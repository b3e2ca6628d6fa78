import { Card, createThemedStyles, Icon, Text, type IconComponent } from '@xomnho/design';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../format';
import { TIER_LIMITS } from '../limits/tierLimits';

const MAX_FONT_SCALE = 1.3;

interface BenefitRowProps {
  icon: IconComponent;
  label: string;
  /** Without values, both tiers include the benefit. */
  values?: { free: string; premium: string };
  hasDivider?: boolean;
}

function BenefitRow({ hasDivider, icon, label, values }: BenefitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = values
    ? t('subscription.benefits.comparison', { label, ...values })
    : t('subscription.benefits.included', { label });
  return (
    <View accessible aria-label={description} style={[styles.row, hasDivider && styles.divider]}>
      <Icon icon={icon} size={18} color="textMuted" />
      <Text variant="footnote" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      <View style={styles.freeCell}>
        {values ? (
          <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {values.free}
          </Text>
        ) : (
          <Icon icon={Check} size={18} color="textMuted" />
        )}
      </View>
      <View style={styles.premiumCell}>
        {values ? (
          <Text
            variant="label"
            tone="premium"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {values.premium}
          </Text>
        ) : (
          <Icon icon={Check} size={18} strokeWidth={2.6} tone="premium" />
        )}
      </View>
    </View>
  );
}

export function BenefitTable() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { free, premium } = TIER_LIMITS;
  return (
    <Card style={styles.card}>
      <View style={styles.highlight} />
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.freeCell}>
          <Text
            variant="caption"
            color="textSubtle"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('subscription.benefits.free')}
          </Text>
        </View>
        <View style={styles.premiumCell}>
          <Text variant="button" tone="premium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('subscription.premium')}
          </Text>
        </View>
      </View>
      <BenefitRow
        icon={ReceiptText}
        label={t('subscription.usage.transactions')}
        values={{ free: formatNumber(free.transactionCount), premium: t('subscription.unlimited') }}
      />
      <BenefitRow
        hasDivider
        icon={Camera}
        label={t('subscription.benefits.dailyPhotos')}
        values={{ free: String(free.dailyPhotoCount), premium: String(premium.dailyPhotoCount) }}
      />
      <BenefitRow hasDivider icon={Store} label={t('subscription.benefits.assistants')} />
    </Card>
  );
}

const PREMIUM_COLUMN_WIDTH = 120;

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { padding: 6, paddingLeft: spacing[4] },
  divider: { borderColor: colors.border, borderTopWidth: 1 },
  freeCell: { alignItems: 'center', minWidth: 58 },
  header: { justifyContent: 'flex-end', minHeight: 36 },
  highlight: {
    backgroundColor: colors.premiumSurface,
    borderRadius: 18,
    bottom: 6,
    position: 'absolute',
    right: 6,
    top: 6,
    width: PREMIUM_COLUMN_WIDTH,
  },
  label: { flex: 1 },
  premiumCell: { alignItems: 'center', width: PREMIUM_COLUMN_WIDTH },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: 42 },
}));
