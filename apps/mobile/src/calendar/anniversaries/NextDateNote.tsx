import { Banner } from '@xomnho/design';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../format';
import {
  convertToLunar,
  findNextLunarOccurrence,
  formatLunarDay,
  formatOutOfRangeMessage,
  formatSolarDate,
  getSolarYear,
  type LunarDay,
} from '../lunar';

/** Says on which solar date `day` next falls, and when a short or missing leap month moves it. */
export function NextDateNote({ day }: { day: LunarDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = findNextLunarOccurrence(day, today);
  const observedDate = date && convertToLunar(date);
  if (!date || !observedDate) return <Banner icon={Moon} message={formatOutOfRangeMessage()} />;

  const isThisYear = getSolarYear(date) === getSolarYear(today);
  const [lunarDay, observedDay] = [formatLunarDay(day), formatLunarDay(observedDate)];
  const sentences = [
    t(isThisYear ? 'calendar.form.thisYear' : 'calendar.form.nextYear', {
      date: formatSolarDate(date),
    }),
    lunarDay === observedDay ? '' : t('calendar.form.observedOn', { lunarDay, observedDay }),
  ];
  return <Banner tone="cards" icon={Moon} message={sentences.join(' ').trim()} />;
}
