import { Button, Divider, Text } from '@xomnho/design';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api';
import { formatDate, type LocalDate } from '../../format';
import type { AttachmentProps } from '../../records';
import { useUserValue } from '../../session';
import { CardFooter } from '../components/CardFooter';
import { CardHeader } from '../components/CardHeader';
import { CardPlaceholder } from '../components/CardPlaceholder';
import { FreshnessLabel } from '../components/FreshnessLabel';
import { InfoCard } from '../components/InfoCard';
import { cityPreference } from '../preferences';
import { useWeather } from '../queries';
import { CitySheet } from '../weather/CitySheet';
import { CurrentWeather } from '../weather/CurrentWeather';
import { DailyForecast } from '../weather/DailyForecast';
import { HourlyForecast } from '../weather/HourlyForecast';

const DEFAULT_DAY_COUNT = 3;

export function WeatherAnswer({ attachment }: AttachmentProps<'weather'>) {
  const { t } = useTranslation();
  const [preferredCity] = useUserValue(cityPreference);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const query = useWeather(attachment.cityId ?? preferredCity.id);
  const weather = query.data;
  return (
    <InfoCard testID="weather-answer">
      <CardHeader icon={MapPin} tone="info" title={weather?.city.name ?? t('info.weather.title')}>
        {weather && (
          <FreshnessLabel resource="weather" value={weather} hasRequestFailed={query.isError} />
        )}
      </CardHeader>
      {weather ? (
        <>
          <RequestedForecast weather={weather} dates={attachment.dates} />
          <CardFooter source={weather.source} />
        </>
      ) : (
        <CardPlaceholder query={query} />
      )}
      {attachment.cityId === null && (
        <>
          <Divider />
          <Button
            variant="link"
            tone="info"
            label={t('info.weather.chooseOtherCity')}
            onPress={() => setIsChoosingCity(true)}
          />
          <CitySheet visible={isChoosingCity} onClose={() => setIsChoosingCity(false)} />
        </>
      )}
    </InfoCard>
  );
}

interface RequestedForecastProps {
  weather: Schemas['Weather'];
  dates: LocalDate[];
}

function RequestedForecast({ weather, dates }: RequestedForecastProps) {
  const { t } = useTranslation();
  const { days, hours } = weather;
  if (dates.length === 0) {
    return (
      <>
        <CurrentWeather weather={weather} />
        <DailyForecast days={days.slice(0, DEFAULT_DAY_COUNT)} />
      </>
    );
  }
  const requestedDays = days.filter(day => dates.includes(day.date));
  const lastDay = days.at(-1);
  if (lastDay && requestedDays.length === 0) {
    return (
      <Text variant="footnote" color="textMuted">
        {t('info.weather.noForecast', { date: formatDate(lastDay.date) })}
      </Text>
    );
  }
  return (
    <>
      <DailyForecast days={requestedDays} />
      {requestedDays[0] === days[0] && <HourlyForecast hours={hours} />}
    </>
  );
}
