import { Icon, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatTime } from '../../format';
import { formatTemperature, getConditionIcon } from './conditions';

interface HourlyForecastProps {
  hours: Schemas['WeatherHour'][];
}

export function HourlyForecast({ hours }: HourlyForecastProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.hours}
    >
      {hours.map(hour => {
        const time = formatTime(hour.time);
        const temperature = formatTemperature(hour.temperature);
        const label = `${time}, ${t(`info.weather.conditions.${hour.condition}`)}, ${temperature}`;
        return (
          <View key={hour.time} accessible aria-label={label} style={styles.hour}>
            <Text variant="caption" color="textSubtle">
              {time}
            </Text>
            <Icon icon={getConditionIcon(hour.condition, hour.isNight)} size={22} tone="info" />
            <Text variant="button">{temperature}</Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls through the padding of its card.
  scrollView: { marginHorizontal: -spacing[4] },
  hours: { gap: spacing[4], paddingHorizontal: spacing[4], paddingTop: spacing[2] },
  hour: { alignItems: 'center', gap: 2, minWidth: 36 },
});
