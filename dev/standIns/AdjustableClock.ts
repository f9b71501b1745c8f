import type { Clock } from '../../server/src/ports/Clock';

/** A running clock that can be moved to another time. */
export class AdjustableClock implements Clock {
  private readonly initialOffsetMs: number;
  private offsetMs: number;
  private frozenAtMs: number | undefined;

  /** Without `startTime` it starts at the system's time. */
  constructor(startTime?: Date) {
    this.initialOffsetMs = startTime ? startTime.getTime() - Date.now() : 0;
    this.offsetMs = this.initialOffsetMs;
  }

  now(): Date {
    return new Date((this.frozenAtMs ?? Date.now()) + this.offsetMs);
  }

  /** How far this clock is ahead of the system's. */
  getOffsetMs(): number {
    return this.now().getTime() - Date.now();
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

  /** Undoes every `setTime` and `advanceTime`. */
  resetTime(): void {
    this.offsetMs = this.initialOffsetMs;
  }
}
