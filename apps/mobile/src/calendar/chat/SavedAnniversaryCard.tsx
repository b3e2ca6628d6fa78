import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow } from '@xomnho/design';
import Flower2 from 'lucide-react-native/icons/flower-2';
import { useTranslation } from 'react-i18next';

import { getToday } from '../../format';
import { SavedCardFrame, type RecordCardProps } from '../../records';
import { describeAnniversary } from '../anniversaries/describeAnniversary';
import { findNextLunarOccurrence } from '../lunar';

export function SavedAnniversaryCard({ card }: RecordCardProps<'anniversary'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [row] = card.selectedRows;
  if (!row) return null;

  const openCalendar = () => {
    const date = findNextLunarOccurrence(row.payload, getToday()) ?? undefined;
    navigation.navigate('tabs', { screen: 'calendar', params: { date, segment: 'lunar' } });
  };

  return (
    <SavedCardFrame
      card={card}
      savedLabel={t('calendar.card.saved')}
      link={{ label: t('calendar.card.openCalendar'), onPress: openCalendar }}
    >
      <ListRow
        leading={<IconTile icon={Flower2} tone="cards" />}
        title={row.payload.name}
        subtitle={describeAnniversary(row.payload, t)}
      />
    </SavedCardFrame>
  );
}
