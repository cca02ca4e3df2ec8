import {z} from 'zod';
import {decodeCursor, type CursorKey} from './pagination';

const sequenceKeySchema = z.tuple([z.int().positive()]);

/** Reads the cursor of a list that is sorted by a bigint `sequenceNumber` column. */
export function decodeSequenceCursor(cursor: string | undefined): number | undefined {
  return decodeCursor(cursor, sequenceKeySchema)?.[0];
}

export function getSequenceKey(row: {sequenceNumber: number}): CursorKey {
  return [row.sequenceNumber];
}
