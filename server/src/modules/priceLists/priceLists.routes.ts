import {MAX_IMPORT_FILE_BYTES} from '@gallihaat/models/limits';
import {
  columnMappingSchema,
  importPreviewSchema,
  importResultSchema,
} from '@gallihaat/models/priceList';
import {buildQueryNumberSchema} from '@gallihaat/models/primitives';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import {parseInput} from '../../http/apiError';
import type {HttpApp} from '../../http/httpApp';
import {readUpload} from '../../http/multipart';
import {consumeRateLimit} from '../../http/rateLimits';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {importPriceList, previewPriceList, type PriceListUpload} from './priceLists.service';

/** A part with a JSON media type arrives parsed. Malformed JSON is left for the schema to refuse. */
function parseJsonField(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

const importFieldsSchema = z.object({
  sheetIndex: buildQueryNumberSchema(z.number().int().min(0)).optional(),
  columnMapping: z.preprocess(parseJsonField, columnMappingSchema).optional(),
});

export function registerPriceListRoutes(app: HttpApp, context: ServiceContext): void {
  const {database, rateLimiters} = context;
  const requestSchema = {params: storeParamsSchema, consumes: ['multipart/form-data']};

  async function readPriceListUpload(
    request: FastifyRequest,
    storeId: string,
  ): Promise<PriceListUpload> {
    const store = await requireOwnedStore(database, storeId, request.userId);
    await consumeRateLimit(rateLimiters.uploadsPerUser, request.userId, 'UPLOAD_LIMIT');
    const upload = await readUpload(request, MAX_IMPORT_FILE_BYTES, 'IMPORT_FILE_TOO_LARGE');
    const options = parseInput(importFieldsSchema, upload.fields);
    return {store, content: upload.content, options, language: request.language};
  }

  app.post(
    '/stores/:storeId/items/import-preview',
    {schema: {...requestSchema, response: {200: importPreviewSchema}}},
    async request =>
      previewPriceList(database, await readPriceListUpload(request, request.params.storeId)),
  );

  app.post(
    '/stores/:storeId/items/import',
    {schema: {...requestSchema, response: {200: importResultSchema}}},
    async request =>
      importPriceList(database, await readPriceListUpload(request, request.params.storeId)),
  );
}
