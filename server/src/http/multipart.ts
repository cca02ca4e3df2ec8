import type {FastifyRequest} from 'fastify';
import {ApiError} from './apiError';
import type {ErrorCode} from './errorCodes';

interface Upload {
  fileName: string;
  content: Buffer;
  /** The text fields of the form. */
  fields: Record<string, unknown>;
}

const FORM_LIMITS = {files: 1, fields: 5, fieldSize: 1024};

// The text fields, boundaries and part headers around the file.
const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;

async function readForm(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeCode: ErrorCode,
): Promise<Upload> {
  const fields: Upload['fields'] = {};
  let upload: Upload | undefined;
  try {
    for await (const part of request.parts({limits: {...FORM_LIMITS, fileSize: maxByteCount}})) {
      if (part.type === 'file') {
        upload = {fileName: part.filename, content: await part.toBuffer(), fields};
      } else {
        fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(tooLargeCode, `file exceeds ${maxByteCount} bytes`);
    }
    throw new ApiError('INVALID_INPUT', 'Body is not a valid multipart form', {cause: error});
  }
  if (!upload) {
    throw new ApiError('INVALID_INPUT', 'Multipart form has no file');
  }
  return upload;
}

function rejectAfterByteCount(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeCode: ErrorCode,
): Promise<never> {
  let byteCount = 0;
  return new Promise((_, reject) => {
    request.raw.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) {
        request.raw.off('data', countBytes);
        reject(new ApiError(tooLargeCode, `Body exceeds ${maxByteCount} bytes`));
      }
    });
  });
}

/** Reads a multipart form with one file. Throws `tooLargeCode` when it exceeds `maxByteCount`. */
export function readUpload(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeCode: ErrorCode,
): Promise<Upload> {
  // The parser discards the bytes past a limit, and reports it only when the body has ended.
  return Promise.race([
    readForm(request, maxByteCount, tooLargeCode),
    rejectAfterByteCount(request, maxByteCount + MAX_FORM_OVERHEAD_BYTES, tooLargeCode),
  ]);
}
