import { useTranslation } from 'react-i18next';

import { formatCurrency, getLocalMonth, useToday } from '../format';
import { useTransactionSummary } from './transactions/queries';

/** The line under this assistant's tile on the Assistants tab. */
export function useMoneySummary(): string | undefined {
  const { t } = useTranslation();
  const { data } = useTransactionSummary(getLocalMonth(useToday()));
  if (!data || (data.income === 0 && data.expense === 0)) return undefined;
  return data.income >= data.expense
    ? t('hub.money.remaining', { amount: formatCurrency(data.income - data.expense) })
    : t('hub.money.spent', { amount: formatCurrency(data.expense) });
}
