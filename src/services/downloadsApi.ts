import axios from 'axios';
import type {ThunkServices} from '../features/reduxStore';
import type {ShareResult} from '../platform/platformServices';
import {api} from './api';
import {convertToRequestFailure, type RequestFailure} from './requestFailure';

// Long enough for an export of several megabytes over a 2G connection.
const DOWNLOAD_TIMEOUT_MS = 600_000;

export interface Download {
  url: string;
  params?: object;
  fileName: string;
  mimeType: string;
}

// React Native's Blob has no reading methods of its own.
function readBlob(blob: Blob, method: 'readAsDataURL' | 'readAsText'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}

/** With `responseType: 'blob'`, the JSON body of an error also arrives as a Blob. */
async function convertDownloadError(error: unknown): Promise<RequestFailure> {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  if (
    response?.data instanceof Blob &&
    String(response.headers['content-type']).startsWith('application/json')
  ) {
    response.data = JSON.parse(await readBlob(response.data, 'readAsText'));
  }
  return convertToRequestFailure(error);
}

const downloadsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Downloads a file and opens the share sheet. The content never enters the Redux store. */
    shareDownload: build.mutation<ShareResult, Download>({
      queryFn: async ({url, params, fileName, mimeType}, {extra, signal}) => {
        const {httpClient, platformServices} = extra as ThunkServices;
        try {
          const blob = await httpClient.sendRequest<Blob>({
            url,
            params,
            signal,
            responseType: 'blob',
            timeout: DOWNLOAD_TIMEOUT_MS,
          });
          const file = {dataUrl: await readBlob(blob, 'readAsDataURL'), name: fileName, mimeType};
          return {data: await platformServices.shareSheet.shareContent({file}, 'system')};
        } catch (error) {
          return {error: await convertDownloadError(error)};
        }
      },
    }),
  }),
});

export const {useShareDownloadMutation} = downloadsApi;
