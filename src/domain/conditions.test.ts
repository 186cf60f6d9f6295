import { buildWeather } from '../testing/builders';
import {
  getCurrentConditions,
  getForecastConditions,
  getWeatherBand,
  isRainLikely,
} from './conditions';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 8) }));
afterEach(() => jest.useRealTimers());

it.each([
  [-20, 5],
  [4.4, 5],
  [4.5, 4],
  [11.4, 4],
  [11.5, 3],
  [19, 3],
  [20, 2],
  [26, 2],
  [27, 1],
])('puts a feels-like of %d °C in band %d', (feelsC, expected) => {
  expect(getWeatherBand(feelsC)).toBe(expected);
});

it.each([
  [50, 0, true],
  [49, 61, false],
  [null, 61, true],
  [null, 3, false],
])('finds rain at probability %s and code %d to be %s', (precip_prob, code, expected) => {
  expect(isRainLikely({ precip_prob, code })).toBe(expected);
});

it('takes the lowest feels-like from the hours until 20:00', () => {
  const weather = buildWeather({ feels_c: 15 });
  weather.hourly_forecast[12].feels_c = 9;
  weather.hourly_forecast[13].feels_c = 2;

  expect(getCurrentConditions(weather).lowestFeelsC).toBe(9);
});

it('dresses a future day for its daytime, not its overnight low', () => {
  const weather = buildWeather();
  Object.assign(weather.daily_forecast[2], { feels_min_c: 6, feels_max_c: 18, precip_prob: 60 });

  expect(getForecastConditions(weather, '2027-03-12')).toEqual({
    feelsC: 14,
    lowestFeelsC: 10,
    isRainLikely: true,
    code: 2,
  });
});

it('has no conditions for a day beyond the forecast', () => {
  expect(getForecastConditions(buildWeather(), '2027-03-18')).toBeNull();
});
