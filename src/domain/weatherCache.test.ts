import { buildWeather } from '../testing/builders';
import { HOUR_MS, MINUTE_MS } from './dates';
import { isWeatherStale, projectWeather } from './weatherCache';

const LONDON = { lat: 51.51, lon: -0.13 };
const FETCHED_AT = new Date(2027, 2, 10, 8, 20).getTime();

function buildCachedWeather() {
  return { ...LONDON, fetchedAt: FETCHED_AT, weather: buildWeather({ feels_c: 15 }) };
}

beforeEach(() => jest.useFakeTimers({ now: FETCHED_AT }));
afterEach(() => jest.useRealTimers());

describe('isWeatherStale', () => {
  it.each([
    [30, false],
    [31, true],
    [-60, true],
  ])('at an age of %d minutes is %s', (minutes, expected) => {
    const now = FETCHED_AT + minutes * MINUTE_MS;

    expect(isWeatherStale(buildCachedWeather(), LONDON, now)).toBe(expected);
  });

  it('is true in another city within 30 minutes', () => {
    expect(isWeatherStale(buildCachedWeather(), { lat: 48.85, lon: 2.35 }, FETCHED_AT)).toBe(true);
  });

  it('is false after a move across town', () => {
    expect(isWeatherStale(buildCachedWeather(), { lat: 51.55, lon: -0.1 }, FETCHED_AT)).toBe(false);
  });
});

describe('projectWeather', () => {
  it('keeps the observed values of a fresh record', () => {
    const cached = buildCachedWeather();
    cached.weather.hourly_forecast[0].feels_c = 9;

    expect(projectWeather(cached, FETCHED_AT + 10 * MINUTE_MS).feels_c).toBe(15);
  });

  it('starts the hourly forecast at the current hour', () => {
    const weather = projectWeather(buildCachedWeather(), FETCHED_AT + 45 * MINUTE_MS);

    expect(weather.hourly_forecast[0].time).toBe('2027-03-10T09:00');
  });

  it('takes the temperature of an old record from its hourly forecast', () => {
    const cached = buildCachedWeather();
    cached.weather.hourly_forecast[5].feels_c = 21;

    expect(projectWeather(cached, FETCHED_AT + 5 * HOUR_MS).feels_c).toBe(21);
  });

  it("uses the location's clock when the device is in another time zone", () => {
    const cached = { ...buildCachedWeather(), fetchedAt: FETCHED_AT - 9 * HOUR_MS };

    const weather = projectWeather(cached, cached.fetchedAt + 2 * HOUR_MS);

    expect(weather.hourly_forecast[0].time).toBe('2027-03-10T10:00');
  });

  it("takes today's high from the daily forecast of yesterday's record", () => {
    const cached = buildCachedWeather();
    cached.weather.daily_forecast[1].max_c = 4;

    expect(projectWeather(cached, FETCHED_AT + 24 * HOUR_MS).max_c).toBe(4);
  });

  it.each([
    ['at 20:00', 12, 4, 80],
    ['at 21:00', 13, 4, 10],
    ['in the past', 1, 4, 10],
    ['three hours after 19:00', 14, 11, 80],
  ])('decides whether to count rain %s', (_, rainIndex, elapsedHours, expected) => {
    const cached = buildCachedWeather();
    cached.weather.hourly_forecast[rainIndex].precip_prob = 80;

    expect(projectWeather(cached, FETCHED_AT + elapsedHours * HOUR_MS).precip_prob).toBe(expected);
  });

  it('uses the daily forecast once the hourly one has run out', () => {
    const cached = buildCachedWeather();
    Object.assign(cached.weather.daily_forecast[3], { feels_min_c: 0, feels_max_c: 6 });

    expect(projectWeather(cached, FETCHED_AT + 72 * HOUR_MS).feels_c).toBe(4);
  });

  it('keeps the last known values once both forecasts have run out', () => {
    expect(projectWeather(buildCachedWeather(), FETCHED_AT + 300 * HOUR_MS).feels_c).toBe(15);
  });
});
