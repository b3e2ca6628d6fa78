import {
  Card,
  CardListItem,
  EmptyState,
  radius,
  SectionHeader,
  size,
  Skeleton,
  spacing,
} from '@xomnho/design';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../../feedback';
import { toLocalDate } from '../../format';
import { useIsOnline, useUser } from '../../session';
import { useReminders } from '../queries';
import { buildSections } from '../sections';
import { useCurrentMinute } from '../useCurrentMinute';
import { FailedWrites } from './FailedWrites';
import { PermissionBanner } from './PermissionBanner';
import { NewReminderEditor, ReminderEditor } from './ReminderEditor';
import { ReminderRow } from './ReminderRow';

interface RemindersViewProps {
  /** Opens the editor for a new reminder. */
  isEditorOpen: boolean;
  onEditorClose: () => void;
  /** Opens this reminder, such as after a tap on its notification. */
  reminderId?: string;
  /** Called when the editor of `reminderId` closes; the caller then clears `reminderId`. */
  onReminderClose: () => void;
}

const SKELETON_TITLE_WIDTHS = ['55%', '75%', '45%'] as const;

function RemindersSkeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={96} height={20} />
      <Card variant="list">
        {SKELETON_TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.skeletonRow}>
            <Skeleton width={26} height={26} radius={radius.full} />
            <View style={styles.skeletonLines}>
              <Skeleton width={width} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

export function RemindersView(props: RemindersViewProps) {
  const { isEditorOpen, onEditorClose, reminderId, onReminderClose } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [assistantKey = 'info'] = useUser().assistantKeys;
  const { reminders, query } = useReminders();
  const now = useCurrentMinute();
  const today = toLocalDate(now);
  const sections = useMemo(() => buildSections(reminders, today), [reminders, today]);
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const editedReminder = reminders.find(({ id }) => id === (editedId ?? reminderId));

  const closeEditor = () => {
    setIsAdding(false);
    setEditedId(undefined);
    onEditorClose();
    if (reminderId) onReminderClose();
  };

  const renderEditor = () => {
    if (isEditorOpen || isAdding) return <NewReminderEditor onClose={closeEditor} />;
    return (
      editedReminder && (
        <ReminderEditor key={editedReminder.id} reminder={editedReminder} onClose={closeEditor} />
      )
    );
  };

  const renderEmptyContent = () => {
    if (query.isPending) return <RemindersSkeleton />;
    if (!query.data) return <LoadErrorState assistantKey={assistantKey} query={query} />;
    return (
      <EmptyState
        assistantKey={assistantKey}
        expression="happy"
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
        action={{ icon: Plus, label: t('reminders.add'), onPress: () => setIsAdding(true) }}
      />
    );
  };

  return (
    <>
      <SectionList
        testID="reminder-list"
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.banners}>
            {!isOnline && <OfflineBanner message={t('reminders.offlineMessage')} />}
            <PermissionBanner />
            <FailedWrites />
          </View>
        }
        ListEmptyComponent={renderEmptyContent()}
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionHeader
            title={t(`reminders.sections.${key}`)}
            trailing={key === 'done' ? undefined : t('reminders.count', { count: data.length })}
            style={styles.sectionHeader}
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ReminderRow
              occurrence={item}
              now={now}
              onPress={() => setEditedId(item.reminder.id)}
            />
          </CardListItem>
        )}
      />
      {renderEditor()}
    </>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing[2] },
  content: {
    flexGrow: 1,
    paddingBottom: spacing[5],
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
  },
  sectionHeader: { marginBottom: spacing[2], marginTop: spacing[3] },
  skeleton: { gap: spacing[3], paddingTop: spacing[3] },
  skeletonLines: { flex: 1, gap: spacing[2] },
  skeletonRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing[3],
    minHeight: size.listRow,
  },
});
