import type { TFunction } from 'i18next';

import type { Schemas } from '../../api';
import { formatDate, type LocalDate } from '../../format';

/** Names the date of any edition other than today's. */
export function formatDigestTitle(
  digest: Schemas['Digest'] | undefined,
  today: LocalDate,
  t: TFunction
): string {
  if (!digest || digest.date === today) return t('info.digest.title');
  return t('info.digest.datedTitle', { date: formatDate(digest.date) });
}
