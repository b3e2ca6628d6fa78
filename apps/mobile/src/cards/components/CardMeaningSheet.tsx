import { Card, CardFace, Disclaimer, Sheet, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCardName, type DrawnCard } from '../spreads';

interface CardMeaningSheetProps {
  card: DrawnCard;
  visible: boolean;
  onClose: () => void;
}

export function CardMeaningSheet({ card, visible, onClose }: CardMeaningSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common.close')}
      title={formatCardName(card, t)}
    >
      <Card tone="cards" style={styles.card}>
        <CardFace {...card.face} name={card.name} reversed={card.reversed} width={140} />
        <Text variant="heading" tone="cards" align="center">
          {card.theme.charAt(0).toUpperCase() + card.theme.slice(1)}
        </Text>
        <Text align="center">{card.reflection}</Text>
      </Card>
      <Disclaimer message={t('cards.disclaimer')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing[2] } });
