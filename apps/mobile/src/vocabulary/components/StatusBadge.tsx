import { Badge } from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { Word } from '../lesson';

const APPEARANCES = {
  new: { icon: Sparkles, tone: 'english' },
  known: { icon: Check, tone: 'accent' },
  review: { icon: RotateCcw, tone: 'warning' },
} as const;

interface StatusBadgeProps {
  status: Word['status'];
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[status]} label={t(`vocabulary.status.${status}`)} />;
}
