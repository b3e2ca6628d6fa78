import { Button, Sheet, Text } from '@xomnho/design';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../format';
import { useAnswerWord } from '../answers';
import type { Word } from '../lesson';
import { WordExample } from './WordExample';

interface WordSheetProps {
  word: Word;
  visible: boolean;
  onClose: () => void;
}

export function WordSheet({ word, visible, onClose }: WordSheetProps) {
  const { t } = useTranslation();
  const answerWord = useAnswerWord();
  return (
    <Sheet
      visible={visible}
      title={word.word}
      closeLabel={t('common.close')}
      footer={
        word.status === 'known' && (
          <Button
            variant="secondary"
            icon={RotateCcw}
            label={t('vocabulary.markReview')}
            onPress={() => answerWord(word, false).then(onClose)}
          />
        )
      }
      onClose={onClose}
    >
      <Text variant="bodyStrong" tone="english">
        {word.meaning}
        <Text variant="caption" color="textMuted">
          {` · ${t(`vocabulary.partOfSpeech.${word.partOfSpeech}`)}`}
        </Text>
      </Text>
      <WordExample entry={word} />
      <Text variant="footnote" color="textMuted">
        {t('vocabulary.history.nextReview', { date: formatDate(word.dueOn) })}
      </Text>
    </Sheet>
  );
}
