import { useTranslation } from 'react-i18next';

import { FormattedText, type AttachmentProps } from '../../records';
import { useAnniversaries } from '../anniversaries/queries';
import { answerRoutedQuestion } from '../questions/answerQuestion';
import { parseQuestion } from '../questions/parseQuestion';

/** Answers as of the day on which the question was asked. */
export function CalendarAnswer({ attachment }: AttachmentProps<'calendarQuestion'>) {
  const { t } = useTranslation();
  const { anniversaries, query } = useAnniversaries();
  const context = { today: attachment.askedOn, anniversaries };
  if (!query.data && parseQuestion(attachment.text, context)?.subject.kind === 'anniversaries') {
    return <FormattedText text={t(query.isPending ? 'common.loading' : 'calendar.loadFailed')} />;
  }
  return <FormattedText text={answerRoutedQuestion(attachment.text, context)} />;
}
