import type {Timestamp} from '@gallihaat/models/primitives';

export interface Clock {
  /** The current instant in UTC. Such timestamps, and those from the database, compare as strings. */
  getTimestamp(): Timestamp;
}

export const systemClock: Clock = {getTimestamp: () => new Date().toISOString()};
