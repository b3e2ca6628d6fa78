import { SectionHeader } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../format';
import { useDrawHistory } from '../queries';
import { DrawList } from './DrawList';

const RECENT_DRAW_COUNT = 3;

export function RecentDraws() {
  const { t } = useTranslation();
  const today = useToday();
  const earlierDraws = useDrawHistory().data?.filter(draw => draw.drawnOn < today) ?? [];
  if (earlierDraws.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('cards.history.title')} />
      <DrawList draws={earlierDraws.slice(0, RECENT_DRAW_COUNT)} />
    </>
  );
}
