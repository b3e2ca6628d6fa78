import type { Schemas } from '../../api';
import { foldText } from '../../format';

type City = Schemas['WeatherCity'];

function buildSearchKey(text: string): string {
  return foldText(text).replace(/[^a-z]/g, '');
}

/** Matches names, provinces and aliases without diacritics or spaces: "dalat" finds Đà Lạt. */
export function searchCities(cities: City[], query: string): City[] {
  const queryKey = buildSearchKey(query);
  const isMatch = (name: string) => buildSearchKey(name).includes(queryKey);
  const namedCities = cities.filter(city => isMatch(city.name));
  const relatedCities = cities.filter(city => [city.province, ...city.aliases].some(isMatch));
  return [...new Set([...namedCities, ...relatedCities])];
}
