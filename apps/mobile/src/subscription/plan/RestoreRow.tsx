import { IconTile, ListRow, useTheme, useToast } from '@xomnho/design';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useCheckout } from '../useCheckout';

export function RestoreRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { restorePurchases, runningAction } = useCheckout(outcome =>
    showToast(t(`subscription.outcomes.${outcome}`, { returnObjects: true }))
  );
  return (
    <ListRow
      dense
      chevron={!runningAction}
      leading={<IconTile icon={RotateCcw} size={32} tone="premium" />}
      title={t('subscription.restore')}
      trailing={
        runningAction && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textSubtle} />
        )
      }
      onPress={restorePurchases}
    />
  );
}
