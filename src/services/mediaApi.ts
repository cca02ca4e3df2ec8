import type {UploadedMedia} from '@gallihaat/models/media';
import type {ThunkServices} from '../features/reduxStore';
import {api} from './api';
import {uploadFile, type FileUpload} from './fileUpload';

const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    uploadMedia: build.mutation<UploadedMedia, FileUpload>({
      queryFn: (upload, {extra}) =>
        uploadFile<UploadedMedia>(extra as ThunkServices, '/media', upload),
    }),
  }),
});

export const {useUploadMediaMutation} = mediaApi;
