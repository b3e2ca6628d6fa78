import { Checkbox, ListRow, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDay, formatLunarNote } from '../formatting';
import { toInstant } from '../occurrences';
import type { ListedOccurrence } from '../sections';
import { useSetOccurrenceDone } from '../useSetOccurrenceDone';
import { RepeatBadge } from './RepeatBadge';

/** Below this width in unscaled points, a badge beside the title would leave it too little room. */
const MIN_INLINE_BADGE_WIDTH = 375;

interface ReminderRowProps {
  occurrence: ListedOccurrence;
  now: Date;
  onPress: () => void;
}

export function ReminderRow({ occurrence, now, onPress }: ReminderRowProps) {
  const { reminder, date, sectionKey } = occurrence;
  const { t } = useTranslation();
  const { fontScale, width } = useWindowDimensions();
  const setOccurrenceDone = useSetOccurrenceDone();
  const isDone = sectionKey === 'done';
  const isToday = sectionKey === 'today';
  const isOverdue = !isDone && toInstant(date, reminder.dueTime) <= now;
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const badge = !isDone && reminder.repeat !== 'none' && <RepeatBadge repeat={reminder.repeat} />;
  const todayText = isOverdue
    ? t('reminders.dueSince', { time: reminder.dueTime })
    : reminder.dueTime;
  const subtitle = isToday
    ? todayText
    : `${formatDay(date)} · ${formatLunarNote(reminder, date) ?? reminder.dueTime}`;
  const todayTone = isToday ? 'accent' : undefined;

  return (
    <ListRow
      title={reminder.text}
      subtitle={subtitle}
      subtitleTone={isOverdue ? 'warning' : todayTone}
      completed={isDone}
      leadingControl={
        <Checkbox
          label={t('reminders.markDone', { text: reminder.text })}
          checked={isDone}
          onChange={isChecked => setOccurrenceDone(reminder, date, isChecked)}
        />
      }
      trailing={isBadgeInline && badge ? <View>{badge}</View> : undefined}
      testID={`reminder-${sectionKey}`}
      onPress={onPress}
    >
      {!isBadgeInline && badge && <View style={styles.badge}>{badge}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'flex-start', marginTop: spacing[1] } });
