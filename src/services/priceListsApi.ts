import type {ImportOptions, ImportPreview, ImportResult} from '@gallihaat/models/priceList';
import type {ThunkServices} from '../features/reduxStore';
import {api} from './api';
import {uploadFile, type FileUpload} from './fileUpload';

export interface PriceListUpload extends Omit<FileUpload, 'fields'> {
  storeId: string;
  options: ImportOptions;
}

function uploadPriceList<Body>(
  services: unknown,
  route: 'import' | 'import-preview',
  {storeId, options, ...upload}: PriceListUpload,
): ReturnType<typeof uploadFile<Body>> {
  const fields = Object.fromEntries(
    Object.entries(options).map(([name, value]) => [name, JSON.stringify(value)]),
  );
  const url = `/stores/${storeId}/items/${route}`;
  return uploadFile<Body>(services as ThunkServices, url, {...upload, fields});
}

const priceListsApi = api.injectEndpoints({
  endpoints: build => ({
    previewPriceList: build.mutation<ImportPreview, PriceListUpload>({
      queryFn: (upload, {extra}) => uploadPriceList<ImportPreview>(extra, 'import-preview', upload),
    }),
    importPriceList: build.mutation<ImportResult, PriceListUpload>({
      queryFn: (upload, {extra}) => uploadPriceList<ImportResult>(extra, 'import', upload),
      invalidatesTags: ['Item', 'CustomPrice', 'Dashboard'],
    }),
  }),
});

export const {usePreviewPriceListMutation, useImportPriceListMutation} = priceListsApi;
