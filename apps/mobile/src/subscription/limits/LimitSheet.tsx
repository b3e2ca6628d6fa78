import { useNavigation } from '@react-navigation/native';
import { Button, CharacterMessage, DecisionRow, Sheet, spacing } from '@xomnho/design';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../format';
import { USER_QUERY_KEY, useSession, useUser } from '../../session';
import { USAGE_QUERY_KEY, useUsage } from '../queries';
import { TIER_LIMITS } from './tierLimits';
import { UsageMeter } from './UsageMeter';

interface LimitSheetProps {
  limit: 'transactions' | 'photos';
  visible: boolean;
  /** Also called before the sheet navigates. */
  onClose: () => void;
  /** Replaces the "Later" button. */
  secondaryAction?: { label: string; onPress: () => void };
}

/** Inside another sheet, that sheet must hide while its screen is not focused. */
export function LimitSheet({ limit, onClose, secondaryAction, visible }: LimitSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryClient } = useSession();
  const { data: usage } = useUsage();
  const isPremium = useUser().tier === 'premium';
  const isPhotoLimit = limit === 'photos';
  const hasUpgrade = !(isPhotoLimit && isPremium);

  // A refusal can mean that the cached count or tier is out of date.
  useEffect(() => {
    if (!visible) return;
    void queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY, exact: true });
  }, [queryClient, visible]);

  function closeAndRun(action?: () => void): void {
    onClose();
    action?.();
  }

  const transactionLimit = usage?.transactionLimit ?? TIER_LIMITS.free.transactionCount;
  // A card with several rows is refused before the count reaches the limit.
  const remainingCount = transactionLimit - (usage?.transactionCount ?? transactionLimit);
  const textKey = !isPhotoLimit && remainingCount > 0 ? 'partial' : limit;
  const title = t(`subscription.limit.${textKey}.title`, {
    count: remainingCount,
    limit: formatNumber(transactionLimit),
  });
  const message = hasUpgrade
    ? t(`subscription.limit.${textKey}.message`, {
        photoCount: TIER_LIMITS.premium.dailyPhotoCount,
      })
    : t('subscription.limit.photos.premiumMessage');
  const footer = hasUpgrade ? (
    <DecisionRow>
      <Button
        variant="secondary"
        label={secondaryAction?.label ?? t('common.later')}
        onPress={() => closeAndRun(secondaryAction?.onPress)}
      />
      <Button
        variant="premium"
        icon={Crown}
        label={t('subscription.viewPremium')}
        onPress={() => closeAndRun(() => navigation.navigate('paywall'))}
      />
    </DecisionRow>
  ) : (
    <Button variant="secondary" label={t('common.close')} onPress={onClose} />
  );

  return (
    <Sheet
      aria-label={title}
      closeLabel={t('common.close')}
      footer={footer}
      visible={visible}
      onClose={onClose}
    >
      <CharacterMessage
        character={{ assistantKey: isPhotoLimit ? 'nutrition' : 'money', expression: 'concerned' }}
        message={message}
        title={title}
      />
      {usage && (
        <UsageMeter
          count={isPhotoLimit ? usage.photosToday : usage.transactionCount}
          label={t(`subscription.usage.${isPhotoLimit ? 'photosToday' : 'savedTransactions'}`)}
          limit={isPhotoLimit ? usage.photoLimit : usage.transactionLimit}
          style={styles.meter}
          tone="warning"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ meter: { padding: spacing[2], paddingTop: 0 } });
