import { Banner, Button, Disclaimer, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api';
import { useOpenAssistantScreen } from '../../assistants';
import type { AttachmentProps } from '../../records';
import { useCatalogSearch } from '../queries';
import { Attribution } from './Attribution';
import { WorkList, WorkListSkeleton } from './WorkList';

const PREVIEW_WORK_COUNT = 3;

export function CatalogSearchAttachment({ attachment }: AttachmentProps<'catalogSearch'>) {
  const { catalog, query } = attachment;
  const { t } = useTranslation();
  const openScreen = useOpenAssistantScreen();
  const { data: result, error, refetch } = useCatalogSearch(catalog, query);

  if (!result) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return error ? (
      <Banner action={action} message={getErrorMessage(error, t)} tone="leisure" />
    ) : (
      <WorkListSkeleton size="compact" />
    );
  }
  if (result.works.length === 0) {
    return <Banner message={t('leisure.noResultMessage', { query })} tone="leisure" />;
  }
  return (
    <View style={styles.container}>
      <WorkList
        isSuggestion={result.isSuggestion}
        size="compact"
        works={result.works.slice(0, PREVIEW_WORK_COUNT)}
      />
      <Attribution hasRefetchFailed={error !== null} result={result} />
      <Disclaimer message={t('leisure.notice')} />
      {result.works.length > PREVIEW_WORK_COUNT && (
        <Button
          label={t('leisure.showAll')}
          tone="leisure"
          variant="link"
          onPress={() => openScreen({ screen: 'leisure', params: { catalog, query } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing[1] } });
