import { Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import type { AttachmentProps } from '../../records';
import { useAnniversaries } from '../anniversaries/queries';
import { answerRoutedQuestion } from '../questions/answerQuestion';

/** Answers as of the day on which the question was asked. */
export function CalendarAnswer({ attachment }: AttachmentProps<'calendarQuestion'>) {
  // The answer is translated outside React; this subscribes to a change of language.
  useTranslation();
  const { anniversaries } = useAnniversaries();
  const text = answerRoutedQuestion(attachment.text, { today: attachment.askedOn, anniversaries });
  return <Text selectable>{text.split('**').join('')}</Text>;
}
