import type {Timestamp} from '@gallihaat/models/primitives';
import type {Clock} from '../../../server/src/gateways/clock';

/** Follows the system time, shifted by `advanceMinutes`, until `freezeAt` stops it. */
export class FakeClock implements Clock {
  private frozenTimeMs: number | undefined;
  private offsetMs = 0;

  getTimestamp(): Timestamp {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs).toISOString();
  }

  freezeAt(timestamp: Timestamp): void {
    this.frozenTimeMs = Date.parse(timestamp);
    this.offsetMs = 0;
  }

  advanceMinutes(minuteCount: number): void {
    this.offsetMs += minuteCount * 60_000;
  }

  reset(): void {
    this.frozenTimeMs = undefined;
    this.offsetMs = 0;
  }
}
