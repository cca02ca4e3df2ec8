import {createHash} from 'node:crypto';
import {ApiError} from './apiError';

/** Identifies a create request. `input` is zod output, so its key order is deterministic. */
export function hashRequest(userId: string, input: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify([userId, input]))
    .digest('base64url');
}

/** A client-generated id can be replayed only by the same user with the same content. */
export function assertSameRequest(
  existing: {id: string; requestHash: string | null},
  requestHash: string,
): void {
  if (existing.requestHash !== requestHash) {
    throw new ApiError('ID_CONFLICT', `id ${existing.id} belongs to a different request`);
  }
}
