import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useToast } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api';

/** A write from a row's control, which has no form to show a failure in. */
export function useRowMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>
): UseMutationResult<unknown, Error, Variables> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useMutation({
    mutationFn,
    onError: error => showToast({ title: t('money.failed'), message: getErrorMessage(error, t) }),
  });
}
