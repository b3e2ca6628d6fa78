import {
  Card,
  Character,
  Divider,
  FadeInView,
  GradientFill,
  Icon,
  PressableScale,
  size,
  spacing,
  Text,
  useIsLargeText,
  useTheme,
} from '@xomnho/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserValue } from '../../session';
import { CardFooter } from '../components/CardFooter';
import { CardPlaceholder } from '../components/CardPlaceholder';
import { FreshnessLabel } from '../components/FreshnessLabel';
import { cityPreference } from '../preferences';
import { useWeather } from '../queries';
import { CitySheet } from './CitySheet';
import { isSevere } from './conditions';
import { CurrentWeather } from './CurrentWeather';
import { DailyForecast } from './DailyForecast';
import { HourlyForecast } from './HourlyForecast';

export function WeatherCard() {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const isLargeText = useIsLargeText();
  const [city] = useUserValue(cityPreference);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const query = useWeather(city.id);
  const weather = query.data;
  const isConcerned = weather ? isSevere(weather.current.condition) : query.isError;

  return (
    <Card variant="flush" testID="weather-card">
      <View style={[styles.banner, isLargeText && styles.largeTextBanner]}>
        <GradientFill
          colors={gradients.weatherCard}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0.6 }}
        />
        <View style={styles.summary}>
          <PressableScale
            aria-label={t('info.weather.changeCity', { city: city.name })}
            style={styles.cityButton}
            onPress={() => setIsChoosingCity(true)}
          >
            <Icon icon={MapPin} size={14} color="onFill" />
            <Text variant="label" color="onFill" style={styles.cityName}>
              {city.name}
            </Text>
            <Icon icon={ChevronDown} size={16} color="onFill" />
          </PressableScale>
          {weather ? (
            <View style={styles.current}>
              <CurrentWeather weather={weather} color="onFill" />
              <View style={styles.freshness}>
                <FreshnessLabel
                  resource="weather"
                  value={weather}
                  hasRequestFailed={query.isError}
                  color="onFill"
                />
              </View>
            </View>
          ) : (
            <Text aria-hidden variant="amountLarge" color="onFill">
              --°
            </Text>
          )}
        </View>
        <Character
          assistantKey="info"
          expression={isConcerned ? 'concerned' : 'happy'}
          size={isLargeText ? 56 : 96}
        />
      </View>
      <View style={styles.forecast}>
        {weather ? (
          <>
            <HourlyForecast hours={weather.hours} />
            {isExpanded && (
              <FadeInView style={styles.days}>
                <Divider />
                <DailyForecast days={weather.days} />
              </FadeInView>
            )}
            <CardFooter
              source={weather.source}
              expander={{ label: t('info.weather.nextDays'), isExpanded, onChange: setIsExpanded }}
            />
          </>
        ) : (
          <CardPlaceholder query={query} />
        )}
      </View>
      <CitySheet visible={isChoosingCity} onClose={() => setIsChoosingCity(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 122,
    paddingLeft: spacing[4],
    paddingRight: spacing[3],
  },
  largeTextBanner: { gap: spacing[1], paddingTop: spacing[2] },
  summary: { flex: 1, alignSelf: 'stretch' },
  cityButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing[1],
    maxWidth: '100%',
    minHeight: size.touchTarget,
  },
  cityName: { flexShrink: 1 },
  // The negative margin offsets the padding of the button's touch target, which stays on top.
  current: { marginTop: -spacing[3], paddingBottom: spacing[3], pointerEvents: 'none' },
  freshness: { flexDirection: 'row' },
  days: { marginTop: spacing[2] },
  forecast: { paddingHorizontal: spacing[4], paddingBottom: 2 },
});
