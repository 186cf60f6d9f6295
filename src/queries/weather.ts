import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { useMemo } from 'react';

import { getWeather, type Profile, type Weather } from '../api/generated';
import { MINUTE_MS } from '../domain/dates';
import {
  type CachedWeather,
  type Coordinates,
  isSameCity,
  isWeatherStale,
  projectWeather,
} from '../domain/weatherCache';
import { useIsOnline } from '../hooks/useIsOnline';
import { useCurrentMinute } from '../hooks/useToday';
import { useServices } from '../services/ServicesContext';
import type { LocationService } from '../services/types';
import { useProfile } from '../stores/sessionStore';
import { queryClient } from './queryClient';

/** About 1 km, which is enough for a forecast and does not identify an address. */
const COORDINATE_DECIMALS = 2;
/** A check sends a request only if the cache is stale or the user is in another city. */
const CHECK_INTERVAL_MS = 2 * MINUTE_MS;

/** `cityName` is null for a device position outside the profile's city. */
type WeatherLocation = Coordinates & { cityName: string | null };

export type StoredWeather = CachedWeather & WeatherLocation;

export type WeatherReport = {
  /** The weather as of now, projected from the cached forecast. */
  weather: Weather;
  cityName: string | null;
  fetchedAt: number;
  /** Why the cache cannot be updated, if it cannot. */
  updateProblem: 'offline' | 'failed' | null;
};

export type WeatherState = (
  | { status: 'loading' | 'noLocation'; report?: undefined }
  | { status: 'error'; error: unknown; report?: undefined }
  | { status: 'ready'; report: WeatherReport }
) & {
  /** Reads the position again and updates a stale cache. Never rejects. */
  refresh: () => Promise<unknown>;
};

function getStorageKey(userId: string): string {
  return `weather:${userId}`;
}

function getCacheQueryOptions(userId: string) {
  return queryOptions({
    queryKey: ['weather', 'cache', userId],
    queryFn: async (): Promise<StoredWeather | null> => {
      try {
        return JSON.parse((await AsyncStorage.getItem(getStorageKey(userId))) ?? 'null');
      } catch {
        // An unreadable cache counts as empty, and the next request overwrites it.
        return null;
      }
    },
    staleTime: 'static',
    gcTime: Infinity,
  });
}

async function resolveLocation(
  { location_mode, city_name, lat, lon }: Profile,
  locationService: LocationService,
): Promise<WeatherLocation | null> {
  const city = lat !== null && lon !== null ? { lat, lon } : null;
  const position = location_mode === 'device' ? await locationService.getCoordinates() : null;
  const coordinates = position ?? city;
  return (
    coordinates && {
      lat: round(coordinates.lat, COORDINATE_DECIMALS),
      lon: round(coordinates.lon, COORDINATE_DECIMALS),
      cityName: city && isSameCity(city, coordinates) ? city_name : null,
    }
  );
}

/** Returns the cached record: undefined while it is read from the device, null if there is none. */
export function useCachedWeather(): StoredWeather | null | undefined {
  return useQuery(getCacheQueryOptions(useProfile().id)).data;
}

function useWeatherUpdate() {
  const profile = useProfile();
  const { location: locationService, crashReports } = useServices();
  const { id, location_mode, city_name, lat, lon } = profile;

  return useQuery({
    queryKey: ['weather', 'update', id, location_mode, city_name, lat, lon],
    queryFn: async ({ signal }) => {
      const cacheOptions = getCacheQueryOptions(id);
      const cached = await queryClient.ensureQueryData(cacheOptions);
      const location = await resolveLocation(profile, locationService);
      if (!location) {
        return { hasLocation: false };
      }
      if (
        !cached ||
        isWeatherStale(cached, location, Date.now()) ||
        cached.cityName !== location.cityName
      ) {
        const query = { lat: location.lat, lon: location.lon };
        const { data: weather } = await getWeather({ query, signal });
        const record = { ...location, weather, fetchedAt: Date.now() };
        queryClient.setQueryData(cacheOptions.queryKey, record);
        AsyncStorage.setItem(getStorageKey(id), JSON.stringify(record)).catch(
          crashReports.reportError,
        );
      }
      return { hasLocation: true };
    },
    refetchInterval: CHECK_INTERVAL_MS,
  });
}

/** Returns the cached weather without awaiting a position or a request, and keeps it current. */
export function useWeather(): WeatherState {
  const cached = useCachedWeather();
  const { data, error, refetch: refresh } = useWeatherUpdate();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const weather = useMemo(() => cached && projectWeather(cached, now), [cached, now]);

  // Offline, a phone often has no position, and the cache is more use than a request for a city.
  if (data?.hasLocation === false && !error && (isOnline || !cached)) {
    return { status: 'noLocation', refresh };
  }
  if (cached && weather) {
    const { cityName, fetchedAt } = cached;
    const updateProblem = isOnline ? error && 'failed' : 'offline';
    return { status: 'ready', report: { weather, cityName, fetchedAt, updateProblem }, refresh };
  }
  return error ? { status: 'error', error, refresh } : { status: 'loading', refresh };
}

/** Deletes the user's cached weather, which holds their last position, from the device. */
export async function clearWeatherCache(userId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['weather'] });
  await AsyncStorage.removeItem(getStorageKey(userId));
}
