import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@gallihaat/models/primitives';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import packageJson from '../../package.json';
import type {HttpApp} from './httpApp';

/** Serves `/openapi.json`, which describes every route registered after this call. */
export async function registerOpenApi(app: HttpApp): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'GalliHaat API', version: packageJson.version},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
    },
    transform: document =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.isPublic ? [] : [{accessToken: []}],
          response: {...(document.schema?.response as object), default: errorResponseSchema},
        },
      }),
  });

  app.get('/openapi.json', {config: {isPublic: true}, schema: {hide: true}}, async () =>
    app.swagger(),
  );
}
