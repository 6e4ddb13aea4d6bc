import type { Clock } from '@siltline/mobile/src/sync/dependencies';

/** Time stands still, and timers fire, only in `advanceTime`. */
export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
  /** Changes the wall clock as a user would. Timers are not affected. */
  setNow(now: Date | string): void;
}

export function createFakeClock(startTime: Date | string = new Date()): FakeClock {
  const timers = new Set<{ callback: () => void; dueMs: number }>();
  let elapsedMs = 0;
  let originMs = new Date(startTime).getTime();

  return {
    getNow: () => new Date(originMs + elapsedMs),
    setNow(now) {
      originMs = new Date(now).getTime() - elapsedMs;
    },
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: elapsedMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      elapsedMs += durationMs;
      const dueTimers = [...timers].filter(({ dueMs }) => dueMs <= elapsedMs);
      for (const timer of dueTimers.sort((first, second) => first.dueMs - second.dueMs)) {
        if (timers.delete(timer)) timer.callback();
      }
    },
  };
}
