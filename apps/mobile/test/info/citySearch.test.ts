import { searchCities } from '../../src/info/weather/citySearch';

const CITIES = [
  {
    id: 'tp-ho-chi-minh',
    name: 'TP. Hồ Chí Minh',
    province: 'TP. Hồ Chí Minh',
    aliases: ['Sài Gòn'],
  },
  { id: 'da-lat', name: 'Đà Lạt', province: 'Lâm Đồng', aliases: [] },
  { id: 'hoi-an', name: 'Hội An', province: 'Đà Nẵng', aliases: [] },
  { id: 'da-nang', name: 'Đà Nẵng', province: 'Đà Nẵng', aliases: [] },
];

test.each([
  ['dalat', ['da-lat']],
  [' SÀI GÒN ', ['tp-ho-chi-minh']],
  ['lam dong', ['da-lat']],
  ['Đà Nẵng', ['da-nang', 'hoi-an']],
  ['tokyo', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchCities(CITIES, query).map(city => city.id)).toEqual(expectedIds);
});
