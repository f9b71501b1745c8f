import type { Clock } from '../../server/src/ports/Clock';

/** A running clock that can be moved to another time. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;
  private frozenAtMs: number | undefined;

  now(): Date {
    return new Date((this.frozenAtMs ?? Date.now()) + this.offsetMs);
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - (this.frozenAtMs ?? Date.now());
  }

  /** Afterwards the time changes only when it is set or advanced. */
  freezeTime(): void {
    this.frozenAtMs = Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
