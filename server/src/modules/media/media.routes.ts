import {MAX_IMAGE_BYTES} from '@gallihaat/models/limits';
import {uploadedMediaSchema} from '@gallihaat/models/media';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import type {HttpApp} from '../../http/httpApp';
import {readUpload} from '../../http/multipart';
import {saveImage} from './media.service';

const mediaParamsSchema = z.object({
  fileName: z.string().regex(/^[0-9a-f-]{36}(\.thumbnail)?\.jpg$/),
});

export function registerMediaRoutes(app: HttpApp, context: ServiceContext): void {
  app.post(
    '/media',
    {schema: {consumes: ['multipart/form-data'], response: {201: uploadedMediaSchema}}},
    async (request, reply) => {
      const {content} = await readUpload(request, MAX_IMAGE_BYTES, 'IMAGE_TOO_LARGE');
      return reply.code(201).send({url: await saveImage(context, request.userId, content)});
    },
  );

  app.get(
    '/media/:fileName',
    {config: {isPublic: true}, schema: {params: mediaParamsSchema}},
    async (request, reply) => {
      const {fileName} = request.params;
      const content = await context.mediaStorage.readFile(fileName).catch((cause: unknown) => {
        throw new ApiError('MEDIA_UNAVAILABLE', `Reading media file ${fileName} failed`, {cause});
      });
      if (!content) {
        throw new ApiError('NOT_FOUND', `Media file ${fileName} does not exist`);
      }
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(content);
    },
  );
}
