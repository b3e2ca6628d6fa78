import { spacing, Text, type ColorRole } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatTemperature, formatTemperatureRange } from './conditions';

interface CurrentWeatherProps {
  weather: Schemas['Weather'];
  color?: ColorRole;
}

export function CurrentWeather({ weather: { current, days }, color }: CurrentWeatherProps) {
  const { t } = useTranslation();
  const temperature = formatTemperature(current.temperature);
  const details = [
    // Late in the evening, the day's remaining range is the current temperature.
    ...days
      .slice(0, 1)
      .map(formatTemperatureRange)
      .filter(range => range !== temperature),
    t('info.weather.humidity', { percent: Math.round(current.humidity) }),
  ];
  return (
    <View accessible style={styles.row}>
      <Text variant="amountLarge" color={color} maxFontSizeMultiplier={1.3}>
        {temperature}
      </Text>
      <View style={styles.description}>
        <Text variant="bodyStrong" color={color}>
          {t(`info.weather.conditions.${current.condition}`)}
        </Text>
        <Text variant="caption" color={color}>
          {details.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[3] },
  description: { flexGrow: 1, flexBasis: 110 },
});
