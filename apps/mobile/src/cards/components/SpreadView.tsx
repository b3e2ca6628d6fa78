import {
  Card,
  GradientFill,
  Illustration,
  PressableScale,
  spacing,
  Text,
  useTheme,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';

import {
  formatCardName,
  SPREADS,
  type CardDraw,
  type CardSpread,
  type DrawnCard,
} from '../spreads';
import { CardMeaningSheet } from './CardMeaningSheet';
import { FlippingCard } from './FlippingCard';

const MAX_CARD_WIDTH = 108;
const SINGLE_CARD_WIDTH = 132;
/** A label must fit the width of its card. */
const LABEL_FONT_SCALE = 1.3;
const CARD_GAP = 7;
const FLIP_INTERVAL_MS = 240;
const STAR_POSITIONS: [left: DimensionValue, top: DimensionValue][] = [
  ['4%', '7%'],
  ['33%', '4%'],
  ['66%', '4%'],
  ['95%', '8%'],
  ['3%', '91%'],
  ['33%', '94%'],
  ['66%', '92%'],
  ['96%', '93%'],
];

interface SpreadViewProps {
  spread: CardSpread;
  /** Without a draw, the cards are face down. */
  draw?: CardDraw;
  isFlipAnimated?: boolean;
  /** Called by a press on a face-down card. */
  onDraw?: () => void;
}

export function SpreadView({ spread, draw, isFlipAnimated, onDraw }: SpreadViewProps) {
  const { t } = useTranslation();
  const { gradients, scene } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const [selectedCard, setSelectedCard] = useState<DrawnCard>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A screen that is hidden behind another one measures 0.
  const panelWidth = measuredWidth || windowWidth - 2 * spacing[4];
  const { positions } = SPREADS[spread];
  const isSingleCard = positions.length === 1;
  const cardWidth = isSingleCard
    ? SINGLE_CARD_WIDTH
    : Math.min(MAX_CARD_WIDTH, Math.floor((panelWidth - 4 * CARD_GAP) / 3));

  function selectCard(card: DrawnCard) {
    setSelectedCard(card);
    setIsSheetVisible(true);
  }

  return (
    <Card variant="flush" onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <GradientFill colors={gradients.cardTable} />
      {STAR_POSITIONS.map(([left, top], index) => (
        <View key={index} style={[styles.star, { left, top, backgroundColor: scene.gold }]} />
      ))}
      <View style={styles.row}>
        {positions.map((position, index) => {
          const card = draw?.cards[index];
          const label = t(`cards.position.${position}`);
          const isSideCard = !isSingleCard && index !== 1;
          return (
            <View key={position} style={[{ width: cardWidth }, isSideCard && styles.sideCard]}>
              {draw && card ? (
                <PressableScale
                  aria-label={`${label}: ${formatCardName(card, t)}`}
                  testID="drawn-card"
                  onPress={() => selectCard(card)}
                >
                  <FlippingCard
                    key={draw.id}
                    card={card}
                    width={cardWidth}
                    flipDelayMs={isFlipAnimated ? index * FLIP_INTERVAL_MS : undefined}
                  />
                </PressableScale>
              ) : (
                <PressableScale
                  aria-label={t('cards.faceDown', { position: label })}
                  disabled={!onDraw}
                  onPress={onDraw}
                >
                  <Illustration name="card-back" width={cardWidth} />
                </PressableScale>
              )}
              <Text
                aria-hidden
                maxFontSizeMultiplier={LABEL_FONT_SCALE}
                variant="label"
                align="center"
                style={[styles.label, { color: scene.onNight }]}
              >
                {label}
              </Text>
              {card?.reversed && (
                <Text
                  aria-hidden
                  maxFontSizeMultiplier={LABEL_FONT_SCALE}
                  variant="micro"
                  align="center"
                  style={{ color: scene.onNightMuted }}
                >
                  {t('cards.reversed')}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {selectedCard && (
        <CardMeaningSheet
          card={selectedCard}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: CARD_GAP,
    paddingTop: 18,
    paddingBottom: spacing[3],
  },
  sideCard: { marginTop: 10 },
  label: { marginTop: spacing[2] },
  star: { position: 'absolute', width: 3, height: 3, borderRadius: 1.5 },
});
