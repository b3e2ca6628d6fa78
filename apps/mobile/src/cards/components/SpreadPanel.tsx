import { Banner, Button } from '@xomnho/design';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { useDrawCards } from '../queries';
import type { CardDraw, CardSpread } from '../spreads';
import { DrawPrompt } from './DrawPrompt';
import { ReadingCard } from './ReadingCard';
import { RedrawDialog } from './RedrawDialog';
import { SpreadView } from './SpreadView';

interface SpreadPanelProps {
  spread: CardSpread;
  /** Today's draw of the spread's deck, which may have another spread. */
  deckDraw?: CardDraw;
  onSelectSpread: (spread: CardSpread) => void;
}

export function SpreadPanel({ spread, deckDraw, onSelectSpread }: SpreadPanelProps) {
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

  const requestDraw = deckDraw ? () => setIsDialogVisible(true) : drawCards;

  return (
    <>
      <SpreadView
        spread={spread}
        draw={draw}
        isFlipAnimated={!mutation.isIdle}
        onDraw={mutation.isPending ? undefined : requestDraw}
      />
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error, t)} />}
      {draw ? (
        <ReadingCard
          reading={draw.reading}
          action={
            <Button
              variant="link"
              tone="cards"
              icon={Shuffle}
              label={t('cards.redraw.action')}
              loading={mutation.isPending}
              onPress={requestDraw}
            />
          }
        />
      ) : (
        <DrawPrompt
          message={
            deckDraw
              ? t('cards.otherSpreadPrompt', { spread: t(`cards.spread.${deckDraw.spread}`) })
              : t('cards.prompt')
          }
          action={{
            label: t(spread === 'tarot_one' ? 'cards.drawOne' : 'cards.drawThree'),
            loading: mutation.isPending,
            onPress: requestDraw,
          }}
        />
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
