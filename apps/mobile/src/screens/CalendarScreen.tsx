import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  Chip,
  createThemedStyles,
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '@xomnho/design';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LunarCalendarView } from '../calendar';
import { useToday, type LocalDate } from '../format';
import { JournalView } from '../journal';
import { RemindersView } from '../reminders';

const SEGMENTS = ['lunar', 'reminders', 'journal'] as const;

type CalendarScreenProps = BottomTabScreenProps<
  {
    calendar:
      { date?: LocalDate; reminderId?: string; segment?: (typeof SEGMENTS)[number] } | undefined;
  },
  'calendar'
>;

export function CalendarScreen({ navigation, route }: CalendarScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { date = today, reminderId, segment = 'lunar' } = route.params ?? {};
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const editorProps = { isEditorOpen, onEditorClose: () => setIsEditorOpen(false) };
  const openEditor = () => setIsEditorOpen(true);
  // Today is stored as undefined, so that the screen follows a change of date.
  const selectDate = (value: LocalDate) =>
    navigation.setParams({ date: value === today ? undefined : value });

  const actions = (
    <>
      {segment === 'lunar' && (
        <Chip label={t('date.today')} style={styles.today} onPress={() => selectDate(today)} />
      )}
      <IconButton
        icon={segment === 'journal' ? PenLine : Plus}
        variant="primary"
        label={t(`calendar.add.${segment}`)}
        testID="calendar-add"
        onPress={openEditor}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('common.tab.calendar')} actions={actions} />}>
      <SegmentedControl
        options={SEGMENTS.map(value => ({ value, label: t(`calendar.segments.${value}`) }))}
        value={segment}
        style={styles.segments}
        onChange={value => navigation.setParams({ segment: value })}
      />
      {segment === 'lunar' && (
        <LunarCalendarView
          {...editorProps}
          selectedDate={date}
          onSelectDate={selectDate}
          onEditorOpen={openEditor}
        />
      )}
      {segment === 'reminders' && (
        <RemindersView
          {...editorProps}
          reminderId={reminderId}
          onReminderClose={() => navigation.setParams({ reminderId: undefined })}
        />
      )}
      {segment === 'journal' && <JournalView {...editorProps} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ shadows, size, spacing }) => ({
  today: { borderWidth: 0, boxShadow: shadows.sm.boxShadow },
  segments: {
    marginHorizontal: size.screenPadding,
    marginTop: spacing[1],
    marginBottom: spacing[2],
  },
}));
