import type { TFunction } from 'i18next';

import type { Schemas } from '../../api';
import { formatLunarDay } from '../lunar';

export function formatLeadDays(leadDays: number, t: TFunction): string {
  return leadDays === 0
    ? t('calendar.form.sameDay')
    : t('calendar.form.dayCount', { count: leadDays });
}

/** "12 tháng Giêng · nhắc trước 3 ngày" */
export function describeAnniversary(
  anniversary: Schemas['AnniversaryPayload'],
  t: TFunction
): string {
  const count = anniversary.leadDays;
  const lead = count === 0 ? t('calendar.remindsOnDay') : t('calendar.remindsAhead', { count });
  return `${formatLunarDay(anniversary)} · ${lead}`;
}
