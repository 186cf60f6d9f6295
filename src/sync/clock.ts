export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Runs `callback` after `delayMs`. The returned function cancels it. */
  schedule: (callback: () => void, delayMs: number) => () => void;
};

export const systemClock: Clock = {
  getTime: () => Date.now(),
  schedule: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
