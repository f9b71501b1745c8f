import type { Clock } from '../../server/src/ports/Clock';

/** A running clock that can be moved to another time. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
