import { range } from 'es-toolkit';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns round, whole axis values from 0 to at least `maxValue`. */
export function buildAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep)!;
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return range(intervalCount + 1).map((index) => index * step);
}
