import { Banner, CardListItem, SectionHeader, spacing } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { ChatInvitation } from '../components/ChatInvitation';
import { SegmentList, type SegmentProps } from '../components/SegmentList';
import { DebtEditor } from './DebtEditor';
import { DebtRow } from './DebtRow';
import { DebtTotals } from './DebtTotals';
import { countDebts, getDebtSection } from './describeDebt';
import { DEBTS_QUERY_KEY, useDebts, useDebtSummary, type Debt } from './queries';

export function DebtsView({ isAdding, onAddingChange }: SegmentProps) {
  const { t } = useTranslation();
  const debtsQuery = useDebts();
  const summaryQuery = useDebtSummary();
  const summary = summaryQuery.data;
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedDebt = debtsQuery.data?.find(debt => debt.id === editedId);
  // The server orders the debts by section.
  const sections = debtsQuery.data?.map(getDebtSection) ?? [];

  const renderDebt = ({ item, index }: ListRenderItemInfo<Debt>) => {
    const section = getDebtSection(item);
    const isFirst = sections[index - 1] !== section;
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={t(`debts.sections.${section}`)}
            trailing={
              summary &&
              section !== 'settled' &&
              t('debts.count', { count: countDebts(summary, section) })
            }
            style={styles.sectionHeader}
          />
        )}
        <CardListItem isFirst={isFirst} isLast={sections[index + 1] !== section}>
          <DebtRow debt={item} onPress={setEditedId} />
        </CardListItem>
      </>
    );
  };

  return (
    <>
      <SegmentList
        items={debtsQuery.data}
        query={{ ...debtsQuery, error: debtsQuery.error ?? summaryQuery.error }}
        queryKey={DEBTS_QUERY_KEY}
        header={summary && <DebtTotals summary={summary} />}
        renderItem={renderDebt}
        footer={
          <Banner tone="money" character={{ assistantKey: 'money' }} message={t('debts.hint')} />
        }
        emptyState={
          <ChatInvitation
            title={t('debts.emptyTitle')}
            draft={t('debts.exampleMessage')}
            onAdd={() => onAddingChange(true)}
          />
        }
      />
      {isAdding && <DebtEditor onClose={() => onAddingChange(false)} />}
      {editedDebt && <DebtEditor debt={editedDebt} onClose={() => setEditedId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: spacing[3], marginBottom: spacing[2] },
});
