import { SegmentedControl } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { LoadErrorState, OfflineBanner } from '../../feedback';
import { useIsOnline } from '../../session';
import { useTodayDraws } from '../queries';
import { SPREADS, type CardSpread } from '../spreads';
import { DrawSkeleton } from './DrawSkeleton';
import { SpreadPanel } from './SpreadPanel';

const SPREAD_KEYS = Object.keys(SPREADS) as CardSpread[];

interface DailyDrawProps {
  /** Defaults to the spread of today's draw. */
  selectedSpread?: CardSpread;
  onSelectSpread: (spread: CardSpread) => void;
}

export function DailyDraw({ selectedSpread, onSelectSpread }: DailyDrawProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useTodayDraws();

  if (!query.data) {
    if (query.isError) return <LoadErrorState assistantKey="cards" query={query} />;
    return <DrawSkeleton />;
  }

  const spread = selectedSpread ?? query.data[0]?.spread ?? 'tarot_three';
  return (
    <>
      <SegmentedControl
        options={SPREAD_KEYS.map(value => ({ value, label: t(`cards.spread.${value}`) }))}
        value={spread}
        onChange={onSelectSpread}
      />
      {!isOnline && <OfflineBanner message={t('cards.offline')} />}
      <SpreadPanel
        key={spread}
        spread={spread}
        deckDraw={query.data.find(draw => draw.deck === SPREADS[spread].deck)}
        onSelectSpread={onSelectSpread}
      />
    </>
  );
}
