import type {z} from 'zod';
import type {ErrorCode} from './errorCodes';

interface ApiErrorOptions extends ErrorOptions {
  /** Returned to the client as `details`. */
  details?: unknown;
  /** Fills the placeholders of the translated message. */
  values?: Record<string, string | number>;
}

/** A refusal. `message` is for the log; the user sees the translation of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message, options);
  }
}

export class InvalidInputError extends ApiError {
  constructor(readonly issues: z.core.$ZodIssue[]) {
    super('INVALID_INPUT', `Input is invalid at "${issues[0]?.path.join('.')}"`);
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new InvalidInputError(result.error.issues);
  }
  return result.data;
}
