import type { Weather } from '../../src/api/generated';
import { callApi } from './api';

export function setWeather(body: Partial<Weather> | { fail: true }): Promise<void> {
  return callApi('PUT', '/dev/weather', { body });
}

export function setTaggerMode(mode: 'builtin' | 'fixed' | 'no_item' | 'unreachable') {
  return callApi('PUT', '/dev/tagger', { body: { mode } });
}

/** Switches the fake image model, and removes its delay. */
export async function setFittingMode(mode: 'succeed' | 'fail' | 'hang'): Promise<void> {
  await callApi('PUT', '/dev/fitting', { body: { mode } });
}
