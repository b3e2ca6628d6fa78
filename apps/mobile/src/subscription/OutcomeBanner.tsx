import { Banner, type IconComponent, type ToneName } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckoutOutcome } from './checkout';

const APPEARANCES: Partial<Record<CheckoutOutcome, { icon: IconComponent; tone: ToneName }>> = {
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  pending: { icon: Clock, tone: 'info' },
  serverUnreachable: { icon: CloudOff, tone: 'danger' },
  storeUnreachable: { icon: CloudOff, tone: 'danger' },
  suspended: { icon: CircleAlert, tone: 'warning' },
  unverified: { icon: Clock, tone: 'info' },
};

export function OutcomeBanner({ outcome }: { outcome: CheckoutOutcome }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite">
      <Banner
        {...(APPEARANCES[outcome] ?? { icon: CircleAlert, tone: 'danger' })}
        {...t(`subscription.outcomes.${outcome}`, { returnObjects: true })}
      />
    </View>
  );
}
