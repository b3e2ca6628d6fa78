import { AmountText, Button, Chip, Disclaimer, Sheet, spacing, Text } from '@xomnho/design';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatTime, toLocalDate, useToday } from '../../format';
import { ConfirmCardFrame, ConfirmCardTitle, type RecordCardProps } from '../../records';
import { MealItemList } from '../components/MealItemList';
import { MealTimeRows } from '../components/MealTimeRows';
import { formatKcal, isUnknownItem, sumKcal, type MealItem } from '../meals';

interface MealTimeChipProps {
  eatenAt: string;
  onChange: (eatenAt: string) => void;
}

function MealTimeChip({ eatenAt, onChange }: MealTimeChipProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const date = toLocalDate(new Date(eatenAt));
  const time = date === today ? formatTime(eatenAt) : `${formatTime(eatenAt)}, ${formatDate(date)}`;
  return (
    <>
      <Chip
        icon={Clock}
        label={time}
        aria-label={t('nutrition.card.changeTime', { time })}
        style={styles.timeChip}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('nutrition.form.time')}
        closeLabel={t('common.close')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <MealTimeRows eatenAt={eatenAt} onChange={onChange} />
      </Sheet>
    </>
  );
}

export function ProposedMealCard({ card }: RecordCardProps<'meal'>) {
  const { t } = useTranslation();
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const [row] = card.rows;
  if (!row) return null;
  const { alternatives, eatenAt, items } = row.payload;
  const unknownIndex = items.findIndex(isUnknownItem);

  const swapFirstItem = (alternative: MealItem) =>
    card.editRow(row.id, {
      items: [alternative, ...items.slice(1)],
      alternatives: alternatives.flatMap(item => (item === alternative ? items.slice(0, 1) : item)),
    });

  const header = (
    <View style={styles.header}>
      <View>
        <ConfirmCardTitle card={card} title={t('nutrition.card.title')} />
        <AmountText variant="display" testID="card-kcal">
          {unknownIndex < 0 ? formatKcal(sumKcal(items), t) : t('nutrition.kcal', { kcal: '?' })}
        </AmountText>
      </View>
      <MealTimeChip eatenAt={eatenAt} onChange={time => card.editRow(row.id, { eatenAt: time })} />
    </View>
  );

  return (
    <ConfirmCardFrame
      card={card}
      header={header}
      footer={<Disclaimer message={t('nutrition.shortDisclaimer')} />}
      saveLabel={unknownIndex < 0 ? undefined : t('nutrition.dish.pick')}
      onSave={unknownIndex < 0 ? undefined : () => setPickerIndex(unknownIndex)}
    >
      <MealItemList
        items={items}
        pickerIndex={pickerIndex}
        onChange={changedItems => card.editRow(row.id, { items: changedItems })}
        onPickerIndexChange={setPickerIndex}
      />
      {alternatives.length > 0 && (
        <View style={styles.alternatives}>
          <Text variant="footnote" color="textMuted">
            {t('nutrition.card.alternatives')}
          </Text>
          {alternatives.map((item, index) => (
            <Chip key={index} label={item.name} onPress={() => swapFirstItem(item)} />
          ))}
        </View>
      )}
    </ConfirmCardFrame>
  );
}

const styles = StyleSheet.create({
  alternatives: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing[2],
    paddingTop: spacing[2],
  },
  header: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: 2,
  },
  timeChip: { borderWidth: 0 },
});
