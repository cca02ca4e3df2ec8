import type {FastifyRequest} from 'fastify';
import {ApiError} from './apiError';
import type {ErrorCode} from './errorCodes';

export interface Upload {
  fileName: string;
  content: Buffer;
  /** The text fields of the form. */
  fields: Record<string, unknown>;
}

const FORM_LIMITS = {files: 1, fields: 5, fieldSize: 1024};

/** Reads a multipart form with one file. Throws `tooLargeCode` when it exceeds `maxByteCount`. */
export async function readUpload(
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
