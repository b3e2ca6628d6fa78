import { CardListItem, IconTile, SectionHeader, spacing } from '@xomnho/design';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList, type ListRenderItemInfo } from 'react-native';

import { AmountRow } from '../components/AmountRow';
import { ChatInvitation } from '../components/ChatInvitation';
import { SegmentList, type SegmentProps } from '../components/SegmentList';
import { countPaidMembers, describeGroup, describeProgress } from './describeSplit';
import { SPLITS_QUERY_KEY, useSplits, type Split } from './queries';
import { SplitDetailCard } from './SplitDetailCard';
import { SplitEditor } from './SplitEditor';

export function SplitsView({ isAdding, onAddingChange }: SegmentProps) {
  const { t } = useTranslation();
  const query = useSplits();
  const listRef = useRef<FlatList<Split>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [editedSplit, setEditedSplit] = useState<Split>();
  const splits = query.data ?? [];
  const selectedSplit = splits.find(split => split.id === selectedId) ?? splits[0];
  const otherSplits = splits.filter(split => split !== selectedSplit);

  const selectSplit = (id: string) => {
    setSelectedId(id);
    listRef.current?.scrollToOffset({ offset: 0 });
  };
  const renderSplit = ({ item, index }: ListRenderItemInfo<Split>) => {
    if (index === 0) return <SplitDetailCard split={item} onEdit={setEditedSplit} />;
    const isFinished = countPaidMembers(item) === item.members.length;
    return (
      <>
        {index === 1 && (
          <SectionHeader title={t('splits.otherSplits')} style={styles.sectionHeader} />
        )}
        <CardListItem isFirst={index === 1} isLast={index === splits.length - 1}>
          <AmountRow
            testID="split-row"
            leading={<IconTile icon={UsersRound} tone={isFinished ? 'accent' : 'money'} />}
            title={item.title}
            subtitle={describeGroup(item, t)}
            caption={describeProgress(item, t)}
            captionTone={isFinished ? 'accent' : undefined}
            amount={item.total}
            onPress={() => selectSplit(item.id)}
          />
        </CardListItem>
      </>
    );
  };

  return (
    <>
      <SegmentList
        ref={listRef}
        items={selectedSplit ? [selectedSplit, ...otherSplits] : query.data}
        query={query}
        queryKey={SPLITS_QUERY_KEY}
        renderItem={renderSplit}
        emptyState={
          <ChatInvitation
            title={t('splits.emptyTitle')}
            draft={t('splits.exampleMessage')}
            onAdd={() => onAddingChange(true)}
          />
        }
      />
      {(isAdding || editedSplit) && (
        <SplitEditor
          split={editedSplit}
          onSaved={selectSplit}
          onClose={() => {
            onAddingChange(false);
            setEditedSplit(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing[4], marginBottom: spacing[2] },
});
