import { useMutation } from '@tanstack/react-query';
import { Button, useToast } from '@xomnho/design';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { useSession } from '../../session';
import { exportTransactions } from './exportTransactions';
import { hasFilters, type SearchFilters } from './filters';

interface ExportButtonProps {
  filters?: SearchFilters;
}

export function ExportButton({ filters = {} }: ExportButtonProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useToast();
  const { isPending, mutate } = useMutation({
    mutationFn: () => exportTransactions(session, filters),
    onError: error =>
      showToast({ title: t('money.export.failed'), message: getErrorMessage(error, t) }),
  });
  return (
    <Button
      compact
      variant="secondary"
      icon={Share}
      label={t(hasFilters(filters) ? 'money.export.results' : 'money.export.all')}
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}
