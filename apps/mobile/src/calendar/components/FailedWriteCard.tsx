import { Card, spacing, Text, useAnnouncement } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FailedWriteActions } from '../../records';
import type { OutboxItem } from '../../storage';

interface FailedWriteCardProps {
  title: string;
  item: Pick<OutboxItem, 'error' | 'id'>;
}

/** An outbox item that the server refused, with the choice to discard it or send it again. */
export function FailedWriteCard({ title, item: { error, id } }: FailedWriteCardProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Card tone="danger" role="alert" style={styles.card}>
      <Text variant="label" tone="danger">
        {title}
      </Text>
      <Text variant="caption">{error?.message ?? t('common.unexpectedError')}</Text>
      <FailedWriteActions itemId={id} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing[2] } });
