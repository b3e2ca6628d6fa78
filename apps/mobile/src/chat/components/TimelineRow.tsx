import { createThemedStyles, FadeInView, Text } from '@xomnho/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '../../feedback';
import {
  formatDayWithName,
  formatTime,
  getRelativeDayName,
  toLocalDate,
  useToday,
} from '../../format';
import type { TimelineEntry } from '../timeline';
import { AssistantMessage } from './AssistantMessage';
import { UnsupportedContentNote } from './MessageAttachment';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { UserMessage } from './UserMessage';

function TimeSeparator({ instant }: { instant: string }) {
  // The label depends on the locale and on today's date.
  useTranslation();
  useToday();
  const date = toLocalDate(new Date(instant));
  return (
    <Text variant="caption" color="textSubtle" align="center">
      {`${getRelativeDayName(date) ?? formatDayWithName(date)}, ${formatTime(instant)}`}
    </Text>
  );
}

export const TimelineRow = memo(function TimelineRow(
  props: TimelineEntry & { onEdit: (text: string) => void }
) {
  const styles = useStyles();
  return (
    <FadeInView style={styles.row}>
      {props.hasSeparator && <TimeSeparator instant={props.createdAt} />}
      <ErrorBoundary renderFallback={() => <UnsupportedContentNote />}>
        {props.type === 'outgoing' && (
          <OutgoingMessageRow item={props.item} onEdit={props.onEdit} />
        )}
        {props.type === 'message' &&
          (props.message.role === 'user' ? (
            <UserMessage message={props.message} />
          ) : (
            <AssistantMessage message={props.message} />
          ))}
      </ErrorBoundary>
    </FadeInView>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { gap: spacing[3], paddingTop: spacing[3] },
}));
