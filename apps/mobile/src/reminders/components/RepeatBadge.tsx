import { Badge } from '@xomnho/design';
import Moon from 'lucide-react-native/icons/moon';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { Repeat } from '../types';

export function RepeatBadge({ repeat }: { repeat: Repeat }) {
  const { t } = useTranslation();
  if (repeat === 'none') return null;
  return repeat === 'yearly-lunar' ? (
    <Badge tone="cards" icon={Moon} label={t('reminders.yearlyLunarBadge')} />
  ) : (
    <Badge tone="info" icon={RepeatIcon} label={t(`reminders.repeats.${repeat}`)} />
  );
}
