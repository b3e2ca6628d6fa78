import { Card, Disclaimer, Illustration, ListRow, Sheet } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDayWithName, getRelativeDayName } from '../../format';
import { formatCardNames, type CardDraw } from '../spreads';
import { ReadingCard } from './ReadingCard';
import { SpreadView } from './SpreadView';

export function DrawList({ draws }: { draws: CardDraw[] }) {
  const { t } = useTranslation();
  const [selectedDraw, setSelectedDraw] = useState<CardDraw>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectDraw(draw: CardDraw) {
    setSelectedDraw(draw);
    setIsSheetVisible(true);
  }

  return (
    <>
      <Card variant="list">
        {draws.map(draw => (
          <ListRow
            key={draw.id}
            testID="card-draw-row"
            title={formatCardNames(draw, t)}
            subtitle={`${getRelativeDayName(draw.drawnOn) ?? formatDate(draw.drawnOn)} · ${t(`cards.spread.${draw.spread}`)}`}
            leading={<Illustration name="card-back" width={26} />}
            chevron
            onPress={() => selectDraw(draw)}
          />
        ))}
      </Card>
      {selectedDraw && (
        <Sheet
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          closeLabel={t('common.close')}
          title={formatDayWithName(selectedDraw.drawnOn)}
        >
          <SpreadView spread={selectedDraw.spread} draw={selectedDraw} />
          <ReadingCard reading={selectedDraw.reading} />
          <Disclaimer message={t('cards.disclaimer')} />
        </Sheet>
      )}
    </>
  );
}
