import { Card, SectionHeader, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailedWriteActions, StatusNote } from '../../records';
import { useOutboxItems } from '../../session';
import { MealRow } from '../components/MealRow';
import { createMealOperation } from '../writes';

/** Meals that the server does not have yet. The totals exclude them. */
export function UnsentMeals() {
  const { t } = useTranslation();
  const items = useOutboxItems(createMealOperation);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('nutrition.diary.unsentTitle')} />
      <Card variant="list">
        {items.map(({ id, error, payload, status }) => (
          <View key={id} style={styles.item}>
            <MealRow meal={payload} />
            {status === 'failed' ? (
              <>
                <StatusNote status="failed" text={error?.message ?? t('common.unexpectedError')} />
                <FailedWriteActions itemId={id} />
              </>
            ) : (
              <StatusNote status="waiting" text={t('records.waitingToSave')} />
            )}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing[1], paddingBottom: spacing[3] } });
