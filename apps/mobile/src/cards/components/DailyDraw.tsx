import { Banner, Button, radius, SegmentedControl, Skeleton } from '@xomnho/design';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { LoadErrorState, OfflineBanner } from '../../feedback';
import { useIsOnline } from '../../session';
import { useDrawCards, useTodayDraws } from '../queries';
import { SPREADS, type CardDraw, type CardSpread } from '../spreads';
import { DrawPrompt } from './DrawPrompt';
import { ReadingCard } from './ReadingCard';
import { RedrawDialog } from './RedrawDialog';
import { SpreadView } from './SpreadView';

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
    return [44, 246, 140].map(height => (
      <Skeleton key={height} height={height} radius={radius.lg} />
    ));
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

interface SpreadPanelProps extends Pick<DailyDrawProps, 'onSelectSpread'> {
  spread: CardSpread;
  /** Today's draw of the spread's deck, which may have another spread. */
  deckDraw?: CardDraw;
}

function SpreadPanel({ spread, deckDraw, onSelectSpread }: SpreadPanelProps) {
  const { t } = useTranslation();
  const mutation = useDrawCards();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const draw = deckDraw?.spread === spread ? deckDraw : undefined;

  function drawCards() {
    setIsDialogVisible(false);
    // If another device drew first, the response is that draw, possibly of another spread.
    mutation.mutate(
      { spread, replacedDrawId: deckDraw?.id },
      { onSuccess: result => onSelectSpread(result.spread) }
    );
  }

  const buttonProps = {
    loading: mutation.isPending,
    onPress: deckDraw ? () => setIsDialogVisible(true) : drawCards,
  };

  return (
    <>
      <SpreadView spread={spread} draw={draw} isFlipAnimated={!mutation.isIdle} />
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error, t)} />}
      {draw ? (
        <ReadingCard
          reading={draw.reading}
          action={
            <Button
              {...buttonProps}
              variant="link"
              tone="cards"
              icon={Shuffle}
              label={t('cards.redraw.action')}
            />
          }
        />
      ) : (
        <>
          <DrawPrompt
            message={
              deckDraw
                ? t('cards.otherSpreadPrompt', { spread: t(`cards.spread.${deckDraw.spread}`) })
                : t('cards.prompt')
            }
          />
          <Button
            {...buttonProps}
            icon={Sparkles}
            label={t(spread === 'tarot_one' ? 'cards.drawOne' : 'cards.drawThree')}
          />
        </>
      )}
      {deckDraw && (
        <RedrawDialog
          draw={deckDraw}
          visible={isDialogVisible}
          onConfirm={drawCards}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
