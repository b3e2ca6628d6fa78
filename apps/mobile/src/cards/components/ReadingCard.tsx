import { Card, Character, spacing, Text } from '@xomnho/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ReadingCardProps {
  reading: string;
  action?: ReactNode;
}

export function ReadingCard({ reading, action }: ReadingCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Character assistantKey="cards" size={44} />
        <Text role="heading" maxFontSizeMultiplier={1.5} variant="heading" style={styles.title}>
          {t('cards.readingTitle')}
        </Text>
        {action}
      </View>
      <View testID="card-reading" style={styles.paragraphs}>
        {reading.split('\n\n').map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </View>
      <Text variant="caption" color="textSubtle">
        {t('cards.cardHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[1], paddingTop: spacing[2] },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[2] },
  title: { flexGrow: 1 },
  paragraphs: { gap: spacing[2] },
});
