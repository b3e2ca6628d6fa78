import { FieldRow, Icon, PressableScale, size, spacing, Text } from '@xomnho/design';
import Bell from 'lucide-react-native/icons/bell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmCardFrame, ConfirmCardTitle, type RecordCardProps } from '../../records';
import { AnniversaryFormSheet } from '../anniversaries/AnniversaryFormSheet';
import { formatLeadDays } from '../anniversaries/describeAnniversary';
import { NextDateNote } from '../anniversaries/NextDateNote';
import { formatLunarDay } from '../lunar';

export function ProposedAnniversaryCard({ card }: RecordCardProps<'anniversary'>) {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [row] = card.rows;
  if (!row) return null;
  const { payload } = row;
  const openForm = () => setIsFormOpen(true);

  return (
    <>
      <ConfirmCardFrame
        card={card}
        header={
          <>
            <ConfirmCardTitle card={card} icon={Flower2} title={t('calendar.card.title')} />
            <PressableScale
              aria-label={`${t('common.edit')}: ${payload.name}`}
              style={styles.nameRow}
              onPress={openForm}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5} style={styles.name}>
                {payload.name}
              </Text>
              <Icon icon={Pencil} size={20} tone={card.tone} />
            </PressableScale>
          </>
        }
        footer={<NextDateNote day={payload} />}
      >
        <FieldRow
          icon={Moon}
          label={t('calendar.picker.day')}
          value={formatLunarDay(payload)}
          onPress={openForm}
        />
        <FieldRow
          icon={Bell}
          label={t('calendar.form.leadDays')}
          value={formatLeadDays(payload.leadDays, t)}
          onPress={openForm}
        />
      </ConfirmCardFrame>
      {isFormOpen && (
        <AnniversaryFormSheet
          title={t('calendar.editAnniversary')}
          submitLabel={t('common.done')}
          initialValues={payload}
          onSubmit={values => card.editRow(row.id, values)}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
  },
  name: { flexShrink: 1 },
});
