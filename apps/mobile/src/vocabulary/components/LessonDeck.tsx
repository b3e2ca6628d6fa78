import {
  Badge,
  Banner,
  Card,
  createThemedStyles,
  EmptyState,
  FadeInView,
  Text,
} from '@xomnho/design';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutboxItems, useSession } from '../../session';
import { answerOperation, useAnswerWord } from '../answers';
import { applyAnswer, findNextWord, type Lesson } from '../lesson';
import { WordCard } from './WordCard';

interface LessonDeckProps {
  lesson: Lesson;
  onAnswered: () => void;
  onChooseLevel: () => void;
}

export function LessonDeck({ lesson: savedLesson, onAnswered, onChooseLevel }: LessonDeckProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useSession();
  const answerWord = useAnswerWord();
  const items = useOutboxItems(answerOperation);
  const failedItem = items.find(item => item.status === 'failed');
  const lesson = items
    .filter(item => item.status === 'queued')
    .map(item => item.payload)
    .reduce(applyAnswer, savedLesson);
  const { dueCount, isLevelFinished, streakDays } = lesson.summary;
  const nextWord = findNextWord(lesson);
  const wordCount = lesson.words.length;
  const answeredCount = lesson.words.filter(word => word.status !== 'new').length;
  const endState = isLevelFinished ? 'finished' : 'done';

  return (
    <>
      {failedItem && (
        <Banner
          tone="warning"
          message={t('vocabulary.answerFailed')}
          action={{ label: t('common.close'), onPress: () => void outbox.discard(failedItem.id) }}
        />
      )}
      {wordCount > 0 && (
        <View style={styles.row}>
          {lesson.words.map((word, index) => (
            <View
              key={word.id}
              style={[styles.segment, index < answeredCount && styles.filledSegment]}
            />
          ))}
          <Text variant="label" tone="english" aria-live="polite">
            {t('vocabulary.progress', { answeredCount, wordCount })}
          </Text>
        </View>
      )}
      {nextWord ? (
        <FadeInView key={nextWord.id}>
          <WordCard
            word={nextWord}
            onAnswer={isKnown => answerWord(nextWord, isKnown).then(onAnswered)}
          />
        </FadeInView>
      ) : (
        <Card variant="flush">
          <EmptyState
            assistantKey="english"
            expression="celebrating"
            title={t(`vocabulary.${endState}.title`)}
            message={t(`vocabulary.${endState}.message`)}
            action={
              isLevelFinished
                ? { label: t('vocabulary.level.title'), onPress: onChooseLevel }
                : undefined
            }
          />
        </Card>
      )}
      {(streakDays > 0 || dueCount > 0) && (
        <View style={[styles.row, styles.badges]}>
          {streakDays > 0 && (
            <Badge
              large
              tone="english"
              icon={Flame}
              label={t('vocabulary.streak', { count: streakDays })}
            />
          )}
          {dueCount > 0 && (
            <Badge large tone="info" label={t('vocabulary.summary.due', { count: dueCount })} />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
  badges: { flexWrap: 'wrap', justifyContent: 'center' },
  segment: { flex: 1, height: 10, borderRadius: 5, backgroundColor: theme.colors.border },
  filledSegment: { backgroundColor: theme.tones.english.fill },
}));
