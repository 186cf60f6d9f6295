import dayjs from 'dayjs';

import type {
  Item,
  ItemPlacement,
  Outfit,
  PlannedOutfit,
  Profile,
  WearLog,
  Weather,
} from '../api/generated';

const CREATED_AT = '2026-01-01T12:00:00.000Z';

let idCount = 0;

/** Returns a valid UUID. IDs sort in the order of creation. */
function buildId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  const id = overrides.id ?? buildId();
  return {
    id,
    photo_path: `${id}.jpg`,
    cutout_path: null,
    use_cutout: false,
    name: 'Item',
    category: 'top',
    colors: ['blue'],
    style_tags: [],
    warmth: 3,
    seasons: [],
    waterproof: false,
    brand: null,
    price: null,
    purchased_on: null,
    ai_tagged: false,
    status: 'active',
    is_unavailable: false,
    is_prioritized: false,
    wear_count: 0,
    last_worn_on: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

/** Returns three tops, three bottoms and three pairs of shoes: enough for three outfits. */
export function buildClosetItems(overrides: Partial<Item> = {}): Item[] {
  return (['top', 'bottom', 'shoes'] as const).flatMap((category) =>
    [1, 2, 3].map((number) => buildItem({ category, name: `${category} ${number}`, ...overrides })),
  );
}

export function buildOutfit(overrides: Partial<Outfit> = {}): Outfit {
  return {
    id: buildId(),
    name: 'Outfit',
    item_ids: [buildId(), buildId()],
    occasion: null,
    source: 'manual',
    layout: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

export function buildPlacement(overrides: Partial<ItemPlacement> = {}): ItemPlacement {
  return { item_id: buildId(), x: 0.5, y: 0.5, width: 0.4, height: 0.2, rotation: 0, ...overrides };
}

export function buildWearLog(overrides: Partial<WearLog> = {}): WearLog {
  return {
    id: buildId(),
    worn_on: dayjs().format('YYYY-MM-DD'),
    item_ids: [buildId()],
    outfit_id: null,
    temp_c: null,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildPlannedOutfit(overrides: Partial<PlannedOutfit> = {}): PlannedOutfit {
  return {
    id: buildId(),
    planned_on: dayjs().add(1, 'day').format('YYYY-MM-DD'),
    item_ids: [buildId(), buildId()],
    outfit_id: null,
    created_at: CREATED_AT,
    ...overrides,
  };
}

/** Returns a dry 15 °C by default. The forecasts start now and repeat the current values. */
export function buildWeather(overrides: Partial<Weather> = {}): Weather {
  const { feels_c = 15, temp_c = feels_c, precip_prob = 10, code = 2 } = overrides;
  const { max_c = temp_c + 2, min_c = temp_c - 2 } = overrides;
  const now = dayjs();
  return {
    temp_c,
    feels_c,
    precip_prob,
    wind_kmh: 12,
    code,
    max_c,
    min_c,
    is_day: true,
    hourly_forecast: Array.from({ length: 48 }, (_, index) => ({
      time: now.add(index, 'hour').format('YYYY-MM-DDTHH:00'),
      temp_c,
      feels_c,
      precip_prob,
      code,
    })),
    daily_forecast: Array.from({ length: 8 }, (_, index) => ({
      date: now.add(index, 'day').format('YYYY-MM-DD'),
      max_c,
      min_c,
      feels_max_c: feels_c,
      feels_min_c: feels_c,
      precip_prob,
      code,
    })),
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: buildId(),
    email: 'demo@example.com',
    display_name: 'Demo',
    avatar_url: null,
    body_photo_path: null,
    body_photo_url: null,
    temp_unit: 'C',
    location_mode: 'city',
    city_name: 'London',
    lat: 51.51,
    lon: -0.13,
    time_zone: 'Europe/London',
    currency: 'GBP',
    is_moderator: false,
    is_onboarded: true,
    created_at: CREATED_AT,
    ...overrides,
  };
}
