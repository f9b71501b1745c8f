import type { Clock } from '../src/ports/Clock';

export const systemClock: Clock = { now: () => new Date() };
