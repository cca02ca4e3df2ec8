import {errorResponseSchema, type ErrorResponse} from '@gallihaat/models/primitives';
import axios from 'axios';

/** The error of a query or mutation. */
export interface RequestFailure extends Partial<ErrorResponse> {
  /** Null when no response arrived, so a write may or may not have been committed. */
  status: number | null;
}

/** The request was not sent, because the device could not persist it first. */
export const STORAGE_FAILURE = {status: null, code: 'DEVICE_STORAGE_FULL'} satisfies RequestFailure;

export function convertToRequestFailure(error: unknown): RequestFailure {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  // A proxy's error page does not match the schema and leaves only the status.
  return {status: response?.status ?? null, ...errorResponseSchema.safeParse(response?.data).data};
}

export function isRequestFailure(error: unknown): error is RequestFailure {
  return typeof error === 'object' && error !== null && 'status' in error;
}

/**
 * True when the server evaluated the request and refused it, so a repeat would fail the same way.
 * A rate limit or an expired token says nothing about an earlier attempt, and is not a refusal.
 */
export function isRefusal(error: unknown): error is RequestFailure & ErrorResponse {
  return (
    isRequestFailure(error) &&
    error.code !== undefined &&
    error.status !== null &&
    [400, 403, 404, 409, 413].includes(error.status)
  );
}
