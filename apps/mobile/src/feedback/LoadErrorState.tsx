import { EmptyState, type AssistantKey, type ButtonProps } from '@xomnho/design';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api';

interface LoadErrorStateProps {
  assistantKey: AssistantKey;
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  title?: string;
  link?: ButtonProps;
}

/** Replaces the content of a screen whose query failed and has no cached data. */
export function LoadErrorState({ assistantKey, query, title, link }: LoadErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      assistantKey={assistantKey}
      expression="concerned"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(query.error, t)}
      action={{
        icon: RefreshCw,
        label: t('common.retry'),
        loading: query.isFetching,
        onPress: () => query.refetch(),
      }}
      link={link}
    />
  );
}
