import type { Clock } from '../sync/dependencies';

export const systemClock: Clock = {
  getNow: () => new Date(),

  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
