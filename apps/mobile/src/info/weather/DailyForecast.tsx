import { Icon, spacing, Text, useIsLargeText } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatDayWithName, formatNumber } from '../../format';
import { formatTemperatureRange, getConditionIcon } from './conditions';

interface DailyForecastProps {
  days: Schemas['WeatherDay'][];
}

export function DailyForecast({ days }: DailyForecastProps) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  return days.map(day => (
    <View key={day.date} accessible style={styles.day} testID="forecast-day">
      <Icon icon={getConditionIcon(day.condition)} size={24} tone="info" />
      <View style={styles.description}>
        <Text variant="label">{formatDayWithName(day.date)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`info.weather.conditions.${day.condition}`)}
          {day.precipitation > 0 &&
            ` · ${t('info.weather.rainfall', { millimetres: formatNumber(day.precipitation) })}`}
        </Text>
        {isStacked && <Text variant="button">{formatTemperatureRange(day)}</Text>}
      </View>
      {!isStacked && <Text variant="button">{formatTemperatureRange(day)}</Text>}
    </View>
  ));
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: spacing[3], paddingTop: spacing[2] },
  description: { flex: 1 },
});
