import type {ThunkServices} from '../features/reduxStore';
import type {LocalFile} from '../platform/platformServices';
import {convertToRequestFailure, type RequestFailure} from './requestFailure';

const UPLOAD_TIMEOUT_MS = 180_000;

export interface FileUpload {
  file: LocalFile;
  fields?: Record<string, string>;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Posts a multipart form and returns the result in the shape of an RTK Query `queryFn`. */
export async function uploadFile<Body>(
  {httpClient, platformServices}: ThunkServices,
  url: string,
  {file, fields = {}, onProgress}: FileUpload,
): Promise<{data: Body} | {error: RequestFailure}> {
  try {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    await platformServices.fileStorage.appendFormFile(form, 'file', file);
    const data = await httpClient.sendRequest<Body>({
      method: 'POST',
      url,
      data: form,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
    return {data};
  } catch (error) {
    return {error: convertToRequestFailure(error)};
  }
}
