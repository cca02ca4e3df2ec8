import type {Page} from '@gallihaat/models/pagination';
import type {z} from 'zod';
import {ApiError} from './apiError';

export type CursorKey = readonly (string | number)[];

export function encodeCursor(sortKey: CursorKey): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** `keySchema` must bound each value of the sort key for its column. */
export function decodeCursor<Key extends CursorKey>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('INVALID_CURSOR', 'cursor does not encode a valid sort key');
  }
}

/** Builds a page from `rows`, which the caller selected with `LIMIT limit + 1`. */
export function buildPage<SourceRow, Item>(
  rows: SourceRow[],
  limit: number,
  getSortKey: (row: SourceRow) => CursorKey,
  mapRow: (row: SourceRow) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(mapRow),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
