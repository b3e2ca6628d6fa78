import type { QueryKey } from '@tanstack/react-query';
import { FieldRow, spacing, type IconComponent } from '@xomnho/design';
import type { TFunction } from 'i18next';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import {
  ConfirmCardFrame,
  ConfirmCardTitle,
  SavedCardFrame,
  type RecordCardDefinition,
  type RecordCardProps,
  type RecordKind,
  type RecordPayload,
} from '../../records';
import { AmountRow } from '../components/AmountRow';
import { useOpenMoneyTab, type MoneySegment } from '../useOpenMoneyTab';
import { EditableAmount } from './EditableAmount';

/** The props of a form that edits both a confirm card and a saved row. */
export interface PayloadFormProps<Payload> {
  title: string;
  submitLabel?: string;
  initialValues: Payload;
  onSubmit: (values: Payload) => unknown;
  onClose: () => void;
}

interface CardContent {
  heading: string;
  amount: number;
  fields: { icon: IconComponent; label: string; value: ReactNode }[];
  savedRow: { leading: ReactNode; title: string; subtitle: string };
}

interface AmountCardOptions<Kind extends RecordKind> {
  icon: IconComponent;
  /** The segment of the Money tab that lists the saved record. */
  segment: Exclude<MoneySegment, 'transactions'>;
  queryKey: QueryKey;
  Form: ComponentType<PayloadFormProps<RecordPayload<Kind>>>;
  describePayload: (payload: RecordPayload<Kind>, t: TFunction) => CardContent;
}

/** Defines the cards of a record that has one amount and is edited in a form. */
export function createAmountCard<Kind extends RecordKind>({
  icon,
  segment,
  queryKey,
  Form,
  describePayload,
}: AmountCardOptions<Kind>): RecordCardDefinition<Kind> {
  function ProposedCard({ card }: RecordCardProps<Kind>) {
    const { t } = useTranslation();
    const [isEditing, setIsEditing] = useState(false);
    const [row] = card.rows;
    if (!row) return null;
    const { heading, amount, fields } = describePayload(row.payload, t);
    const openForm = () => setIsEditing(true);
    const header = (
      <View style={styles.header}>
        <ConfirmCardTitle card={card} icon={icon} title={heading} />
        <EditableAmount amount={amount} tone={card.tone} onPress={openForm} />
      </View>
    );
    return (
      <>
        <ConfirmCardFrame card={card} header={header}>
          {fields.map(field => (
            <FieldRow key={field.label} {...field} onPress={openForm} />
          ))}
        </ConfirmCardFrame>
        {isEditing && (
          <Form
            title={heading}
            submitLabel={t('common.done')}
            initialValues={row.payload}
            onSubmit={values => card.editRow(row.id, values)}
            onClose={() => setIsEditing(false)}
          />
        )}
      </>
    );
  }

  function SavedCard({ card }: RecordCardProps<Kind>) {
    const { t } = useTranslation();
    const openMoneyTab = useOpenMoneyTab();
    const link = {
      label: t('records.transaction.openTransactions'),
      onPress: () => openMoneyTab(segment),
    };
    return (
      <SavedCardFrame card={card} savedLabel={t(`${segment}.saved`)} link={link}>
        {card.selectedRows.map(({ id, payload }) => {
          const { amount, savedRow } = describePayload(payload, t);
          return <AmountRow key={id} amount={amount} {...savedRow} />;
        })}
      </SavedCardFrame>
    );
  }

  return {
    ProposedCard,
    SavedCard,
    queryKeys: [queryKey],
    summarizeRecord: (payload, t) => {
      const { amount, savedRow } = describePayload(payload, t);
      return `${savedRow.title} · ${formatCurrency(amount)}`;
    },
  };
}

const styles = StyleSheet.create({ header: { gap: spacing[2], paddingTop: spacing[1] } });
