import { Badge, Text, type ColorRole } from '@xomnho/design';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatFetchTime, isOutdated, type Freshness } from '../freshness';
import { useNow } from '../useNow';

interface FreshnessLabelProps extends Freshness {
  color?: ColorRole;
}

export function FreshnessLabel({ color = 'textSubtle', ...freshness }: FreshnessLabelProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const time = formatFetchTime(freshness.value.fetchedAt);
  if (isOutdated(freshness, nowMs)) {
    const label = t('info.mayBeOutdated', { time });
    return <Badge tone="warning" icon={Clock} label={label} style={styles.badge} />;
  }
  return (
    <Text variant="caption" color={color}>
      {t('info.updatedAt', { time })}
    </Text>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'auto', maxWidth: '100%' } });
