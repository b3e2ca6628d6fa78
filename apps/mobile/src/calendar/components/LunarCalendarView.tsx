import {
  Banner,
  CardListItem,
  radius,
  SectionHeader,
  size,
  Skeleton,
  spacing,
} from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { getLocalMonth, useToday, type LocalDate } from '../../format';
import { AnniversaryEditor } from '../anniversaries/AnniversaryEditor';
import { useAnniversaries, type Anniversary } from '../anniversaries/queries';
import { SyncStatus } from '../anniversaries/SyncStatus';
import { listMonthEvents, type CalendarEvent } from '../events';
import { DayCard } from './DayCard';
import { EventRow } from './EventRow';
import { MonthGrid } from './MonthGrid';

interface ListFooterProps extends ReturnType<typeof useAnniversaries> {
  onAdd: () => void;
}

function ListFooter({ anniversaries, query, onAdd }: ListFooterProps) {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton height={size.listRow} radius={radius.lg} />;
  if (!query.data) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        message={t('calendar.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (anniversaries.length > 0) return null;
  return (
    <Banner
      tone="cards"
      character={{ assistantKey: 'cards' }}
      message={t('calendar.emptyMessage')}
      action={{ label: t('common.add'), onPress: onAdd }}
    />
  );
}

interface LunarCalendarViewProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  isEditorOpen: boolean;
  onEditorOpen: () => void;
  onEditorClose: () => void;
}

export function LunarCalendarView({
  selectedDate,
  onSelectDate,
  isEditorOpen,
  onEditorOpen,
  onEditorClose,
}: LunarCalendarViewProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { anniversaries, query } = useAnniversaries();
  const [editedAnniversary, setEditedAnniversary] = useState<Anniversary>();
  const listRef = useRef<SectionList<CalendarEvent, { title: string }>>(null);
  const events = listMonthEvents(getLocalMonth(selectedDate), anniversaries);
  const otherEvents: CalendarEvent[] = anniversaries.flatMap(anniversary =>
    anniversary.nextDate && !events.some(event => event.anniversary === anniversary)
      ? { date: anniversary.nextDate, anniversary }
      : []
  );
  const sections = [
    {
      title: '',
      data: events.filter(
        ({ holidayKey }) => holidayKey !== 'tetSecondDay' && holidayKey !== 'tetThirdDay'
      ),
    },
    { title: t('calendar.otherAnniversaries'), data: otherEvents },
  ].filter(section => section.data.length > 0);

  function showDate(date: LocalDate): void {
    onSelectDate(date);
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0 });
  }

  return (
    <>
      <SectionList
        ref={listRef}
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        keyExtractor={event => event.anniversary?.id ?? `${event.holidayKey}`}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncStatus />
            <MonthGrid
              selectedDate={selectedDate}
              today={today}
              events={events}
              onSelect={onSelectDate}
            />
            <DayCard
              date={selectedDate}
              today={today}
              events={events.filter(event => event.date === selectedDate)}
            />
          </View>
        }
        renderSectionHeader={({ section }) =>
          section.title ? (
            <SectionHeader title={section.title} style={styles.sectionHeader} />
          ) : null
        }
        renderItem={({ item, index, section }) => (
          <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <EventRow
              event={item}
              onPress={({ anniversary, date }) =>
                anniversary ? setEditedAnniversary(anniversary) : showDate(date)
              }
            />
          </CardListItem>
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        ListFooterComponent={
          <ListFooter anniversaries={anniversaries} query={query} onAdd={onEditorOpen} />
        }
      />
      {(isEditorOpen || editedAnniversary) && (
        <AnniversaryEditor
          anniversary={editedAnniversary}
          selectedDate={selectedDate}
          onSaved={showDate}
          onClose={() => {
            setEditedAnniversary(undefined);
            onEditorClose();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
    paddingBottom: spacing[4],
  },
  header: { gap: spacing[3], paddingBottom: spacing[3] },
  sectionHeader: { marginBottom: spacing[2] },
  sectionFooter: { height: spacing[3] },
});
