import type { IconComponent } from '@xomnho/design';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import type { Schemas } from '../../api';
import { formatNumber } from '../../format';

type Condition = Schemas['WeatherCondition'];

const DAY_ICONS: Record<Condition, IconComponent> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  light_rain: CloudDrizzle,
  rain: CloudRain,
  heavy_rain: CloudRainWind,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};
const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partly_cloudy: CloudMoon };

export function getConditionIcon(condition: Condition, isNight = false): IconComponent {
  return (isNight ? NIGHT_ICONS : DAY_ICONS)[condition];
}

export function isSevere(condition: Condition): boolean {
  return condition === 'heavy_rain' || condition === 'thunderstorm';
}

export function formatTemperature(celsius: number): string {
  return `${formatNumber(Math.round(celsius))}°`;
}

export function formatTemperatureRange(day: Schemas['WeatherDay']): string {
  const minimum = formatTemperature(day.minTemperature);
  const maximum = formatTemperature(day.maxTemperature);
  return minimum === maximum ? minimum : `${minimum} – ${maximum}`;
}
