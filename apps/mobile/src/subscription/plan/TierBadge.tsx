import { Badge } from '@xomnho/design';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../session';

export function TierBadge() {
  const { t } = useTranslation();
  return useUser().tier === 'premium' ? (
    <Badge icon={Crown} label={t('subscription.premium')} tone="premium" variant="filled" />
  ) : (
    <Badge label={t('subscription.freePlan')} />
  );
}
