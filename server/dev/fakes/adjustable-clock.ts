import type { Clock } from '../../src/adapters/clock.ts';

/** Follows the system time until `freezeAt` is called, and can be moved forward either way. */
export class AdjustableClock implements Clock {
  private frozenTimeMs: number | undefined;
  private offsetMs = 0;

  now(): Date {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs);
  }

  freezeAt(instant: string | Date): void {
    this.frozenTimeMs = new Date(instant).getTime();
    this.offsetMs = 0;
  }

  advanceSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }
}
