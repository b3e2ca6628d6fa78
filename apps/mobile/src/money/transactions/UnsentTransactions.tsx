import { useNavigation } from '@react-navigation/native';
import { Badge, Button, Card, SectionHeader, spacing, Text } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Crown from 'lucide-react-native/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import { DeleteDialog } from '../../forms';
import { useSession } from '../../session';
import { useTransactionLimit } from '../../subscription';
import { TransactionRow } from './TransactionRow';
import type { UnsentTransaction } from './writes';

interface UnsentItemProps {
  item: UnsentTransaction;
  onEdit: (item: UnsentTransaction) => void;
}

function FailureActions({ item, onEdit }: UnsentItemProps) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const navigation = useNavigation();
  const { isBlocked, wasRefused } = useTransactionLimit(item.error);
  const isReadyToSave = wasRefused && !isBlocked;
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color={isReadyToSave ? 'accentText' : 'danger'}>
        {isReadyToSave
          ? t('subscription.limit.readyToSave')
          : (item.error?.message ?? t('common.unexpectedError'))}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          label={t('common.delete')}
          style={styles.action}
          onPress={() => setIsDialogOpen(true)}
        />
        <Button
          compact
          variant="secondary"
          label={t('common.edit')}
          style={styles.action}
          onPress={() => onEdit(item)}
        />
      </View>
      <Button compact label={t('common.retry')} onPress={() => void outbox.retry(item.id)} />
      {isBlocked && (
        <Button
          compact
          variant="premium"
          icon={Crown}
          label={t('subscription.viewPremium')}
          onPress={() => navigation.navigate('paywall')}
        />
      )}
      <DeleteDialog
        visible={isDialogOpen}
        title={t('money.deleteTitle')}
        message={t('money.deleteMessage', { amount: formatCurrency(item.payload.amount) })}
        onDelete={() => void outbox.discard(item.id)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </View>
  );
}

function UnsentItem({ item, onEdit }: UnsentItemProps) {
  const { t } = useTranslation();
  const hasFailed = item.status === 'failed';
  return (
    <View>
      <TransactionRow transaction={item.payload}>
        <Badge
          icon={hasFailed ? CircleAlert : Clock}
          tone={hasFailed ? 'danger' : 'neutral'}
          label={t(`money.${item.status}`)}
          style={styles.badge}
        />
      </TransactionRow>
      {hasFailed && <FailureActions item={item} onEdit={onEdit} />}
    </View>
  );
}

interface UnsentTransactionsProps extends Pick<UnsentItemProps, 'onEdit'> {
  items: UnsentTransaction[];
}

/** Shown in every month, so that a failed save cannot go unnoticed. The totals exclude them. */
export function UnsentTransactions({ items, onEdit }: UnsentTransactionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('money.unsentTitle')} />
      <Card variant="list">
        {items.map(item => (
          <UnsentItem key={item.id} item={item} onEdit={onEdit} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing[2] },
  badge: { alignSelf: 'flex-start', marginVertical: spacing[1] },
  actions: { flexDirection: 'row', gap: spacing[2] },
  action: { flex: 1 },
  failure: { gap: spacing[2], paddingBottom: spacing[3] },
});
