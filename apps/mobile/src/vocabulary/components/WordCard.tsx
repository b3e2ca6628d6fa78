import {
  Button,
  Card,
  Character,
  createThemedStyles,
  DecisionRow,
  Text,
  useAnnouncement,
} from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Word } from '../lesson';
import { StatusBadge } from './StatusBadge';
import { WordExample } from './WordExample';

const CHARACTER_SIZE = 104;
const HEADWORD_MAX_FONT_SCALE = 1.5;
/** The mean advance of a letter of the `amountLarge` variant. */
const LETTER_WIDTH = 23;
/** The character, and the padding of the screen and the card. */
const RESERVED_WIDTH = CHARACTER_SIZE + 64;

interface WordCardProps {
  word: Word;
  onAnswer: (isKnown: boolean) => Promise<void>;
}

export function WordCard({ word, onAnswer }: WordCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNew = word.status === 'new';
  const [isRevealed, setIsRevealed] = useState(isNew);
  const isWordWide = word.word.length * LETTER_WIDTH * fontScale > width - RESERVED_WIDTH;
  useAnnouncement(word.word);

  return (
    <View testID="word-card">
      <View style={styles.deckEdge} />
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.heading}>
            <View style={styles.row}>
              <StatusBadge status={isNew ? 'new' : 'review'} />
              <Text variant="caption" color="textMuted">
                {t(`vocabulary.partOfSpeech.${word.partOfSpeech}`)}
              </Text>
            </View>
            <Text
              variant={isWordWide ? 'display' : 'amountLarge'}
              role="heading"
              accessibilityLanguage="en"
              adjustsFontSizeToFit
              numberOfLines={1}
              maxFontSizeMultiplier={HEADWORD_MAX_FONT_SCALE}
            >
              {word.word}
            </Text>
            {isRevealed ? (
              <Text variant="bodyStrong" tone="english" accessibilityLanguage="vi">
                {word.meaning}
              </Text>
            ) : (
              <Text color="textMuted">{t('vocabulary.recallPrompt')}</Text>
            )}
          </View>
          <Character
            assistantKey="english"
            expression={isRevealed ? 'celebrating' : 'thinking'}
            size={isWordWide ? CHARACTER_SIZE / 2 : CHARACTER_SIZE}
          />
        </View>
        {isRevealed ? (
          <>
            <WordExample entry={word} />
            <DecisionRow>
              <Button
                variant="secondary"
                label={t('vocabulary.markReview')}
                onPress={() => onAnswer(false)}
              />
              <Button
                icon={Check}
                label={t('vocabulary.markKnown')}
                onPress={() => onAnswer(true)}
              />
            </DecisionRow>
          </>
        ) : (
          <Button icon={Eye} label={t('vocabulary.reveal')} onPress={() => setIsRevealed(true)} />
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { gap: theme.spacing[4], marginBottom: theme.spacing[2] },
  deckEdge: {
    position: 'absolute',
    right: theme.spacing[5],
    bottom: 0,
    left: theme.spacing[5],
    height: theme.radius.lg * 2,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.tones.english.fill,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing[2] },
  heading: { flex: 1 },
}));
