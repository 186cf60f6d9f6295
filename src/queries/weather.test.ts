import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { getWeather, type Profile } from '../api/generated';
import { MINUTE_MS } from '../domain/dates';
import { startSession } from '../stores/sessionStore';
import { buildProfile, buildWeather } from '../testing/builders';
import { createQueryWrapper } from '../testing/queryWrapper';
import { queryClient } from './queryClient';
import { clearWeatherCache, useWeather } from './weather';

jest.mock('../api/generated', () => ({ getWeather: jest.fn() }));

const LONDON = { lat: 51.51, lon: -0.13 };
const MADRID = { lat: 40.42, lon: -3.7 };
const NO_CITY = { city_name: null, lat: null, lon: null };

const requestWeather = getWeather as jest.Mock;
const getCoordinates = jest.fn();

function renderWeather(overrides: Partial<Profile> = {}) {
  const profile = buildProfile({ id: 'user-1', location_mode: 'device', ...overrides });
  startSession({ token: 'token', profile });
  const wrapper = createQueryWrapper({ location: { getCoordinates }, crashReports: {} });
  return renderHook(useWeather, { wrapper }).result;
}

function storeLondonWeather(ageMinutes: number, userId = 'user-1') {
  const fetchedAt = Date.now() - ageMinutes * MINUTE_MS;
  const record = { ...LONDON, cityName: 'London', fetchedAt, weather: buildWeather({ temp_c: 5 }) };
  return AsyncStorage.setItem(`weather:${userId}`, JSON.stringify(record));
}

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  getCoordinates.mockReset().mockResolvedValue(LONDON);
  requestWeather.mockReset().mockResolvedValue({ data: buildWeather({ temp_c: 25 }) });
});

it('shows the cache while the position is still pending', async () => {
  await storeLondonWeather(120);
  getCoordinates.mockReturnValue(new Promise(() => {}));

  const result = renderWeather();

  await waitFor(() => expect(result.current.report?.weather.temp_c).toBe(5));
});

it('rounds the position to two decimals before sending it', async () => {
  getCoordinates.mockResolvedValue({ lat: 40.416775, lon: -3.70379 });

  const result = renderWeather();

  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(requestWeather.mock.calls[0][0].query).toEqual({ lat: 40.42, lon: -3.7 });
});

it('uses the profile city when the position is unavailable', async () => {
  getCoordinates.mockResolvedValue(null);

  const result = renderWeather();

  await waitFor(() => expect(result.current.report?.cityName).toBe('London'));
});

it('reports no location without a position or a city', async () => {
  getCoordinates.mockResolvedValue(null);

  const result = renderWeather(NO_CITY);

  await waitFor(() => expect(result.current.status).toBe('noLocation'));
});

it('shows the cache offline without a position or a city', async () => {
  await storeLondonWeather(120);
  getCoordinates.mockResolvedValue(null);
  onlineManager.setOnline(false);

  const result = renderWeather(NO_CITY);
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(result.current.report?.updateProblem).toBe('offline');
});

it.each([
  [29, 0],
  [33, 1],
])('after %i minutes has sent %i requests', async (minuteCount, expectedCount) => {
  await storeLondonWeather(0);
  renderWeather();

  await act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));

  expect(requestWeather).toHaveBeenCalledTimes(expectedCount);
});

it('fetches again after a flight to another city within 30 minutes', async () => {
  await storeLondonWeather(10);
  getCoordinates.mockResolvedValue(MADRID);

  const result = renderWeather();

  await waitFor(() =>
    expect(result.current.report).toMatchObject({ cityName: null, weather: { temp_c: 25 } }),
  );
});

it('keeps the cache and marks it when an update fails', async () => {
  await storeLondonWeather(120);
  requestWeather.mockRejectedValue(new Error('status 502'));

  const result = renderWeather();

  await waitFor(() =>
    expect(result.current.report).toMatchObject({
      updateProblem: 'failed',
      weather: { temp_c: 5 },
    }),
  );
});

it('does not show the cache of another user', async () => {
  await storeLondonWeather(0, 'user-2');
  requestWeather.mockRejectedValue(new Error('status 502'));

  const result = renderWeather();

  await waitFor(() => expect(result.current.status).toBe('error'));
});

it('replaces a corrupt cache', async () => {
  await AsyncStorage.setItem('weather:user-1', '{"weather');

  const result = renderWeather();

  await waitFor(() => expect(result.current.report?.weather.temp_c).toBe(25));
});

it('deletes the stored position at sign-out', async () => {
  await storeLondonWeather(0);

  await clearWeatherCache('user-1');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
