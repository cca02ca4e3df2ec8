import type {Language} from '@gallihaat/models/language';
import {MAX_JSON_BODY_BYTES} from '@gallihaat/models/limits';
import type {ErrorResponse} from '@gallihaat/models/primitives';
import {describeIssue} from '@gallihaat/models/validation';
import type {FastifyBaseLogger} from 'fastify';
import {isForeignKeyViolation, isUniqueViolation} from '../database/database';
import {isDatabaseUnavailable} from '../database/unavailability';
import {getTranslator, translateErrorCode} from '../locales/translator';
import {ApiError, InvalidInputError} from './apiError';
import {ERROR_STATUSES} from './errorCodes';

const MAX_REPORTED_ISSUE_COUNT = 10;

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'PostgreSQL is unavailable', {cause: error});
  }
  // Services read a row before they refer to it, so it was deleted between the two statements.
  if (isForeignKeyViolation(error)) {
    return new ApiError('CONCURRENT_DELETION', 'A foreign key was violated', {cause: error});
  }
  if (isUniqueViolation(error, 'deleted_ids_pkey')) {
    return new ApiError('NOT_FOUND', 'id belongs to a deleted row', {cause: error});
  }
  // Fastify and its plugins mark a malformed request with a 4xx statusCode.
  const {statusCode = 500} = error as {statusCode?: number};
  if (statusCode === 413) {
    return new ApiError('PAYLOAD_TOO_LARGE', `Body exceeds ${MAX_JSON_BODY_BYTES} bytes`, {
      values: {limitKb: MAX_JSON_BODY_BYTES / 1024},
    });
  }
  if (statusCode < 500) {
    return new ApiError('INVALID_INPUT', `Request is malformed, statusCode ${statusCode}`);
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected error', {cause: error});
}

function buildErrorBody(error: ApiError, language: Language): ErrorResponse {
  const message = translateErrorCode(error.code, language, error.options.values);
  if (!(error instanceof InvalidInputError)) {
    return {code: error.code, message, details: error.options.details};
  }
  const translate = getTranslator(language, 'validation');
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(issue => {
    const {key, limit} = describeIssue(issue);
    return {path: issue.path.join('.'), message: translate(key, {limit})};
  });
  return {code: error.code, message: issues[0]?.message ?? message, details: {issues}};
}

/** Logs `error` and maps it to the status and translated body that REST and sockets return. */
export function reportError(
  error: unknown,
  language: Language,
  logger: FastifyBaseLogger,
): {statusCode: number; body: ErrorResponse} {
  const apiError = convertToApiError(error);
  const statusCode = ERROR_STATUSES[apiError.code];
  // Only the stack is logged: other properties of a database error can hold row values.
  const stack = apiError.cause instanceof Error ? apiError.cause.stack : undefined;
  if (statusCode >= 500) {
    logger.error({code: apiError.code, stack}, apiError.message);
  } else if (isForeignKeyViolation(error)) {
    logger.warn({code: apiError.code, stack}, apiError.message);
  } else {
    logger.debug({code: apiError.code}, apiError.message);
  }
  return {statusCode, body: buildErrorBody(apiError, language)};
}
