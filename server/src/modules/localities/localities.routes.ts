import {
  localityQuerySchema,
  localitySchema,
  nearestLocalityQuerySchema,
} from '@gallihaat/models/locality';
import {buildPageSchema} from '@gallihaat/models/pagination';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {getNearestLocality, searchLocalities} from './localities.service';

export function registerLocalityRoutes(app: HttpApp, {database}: ServiceContext): void {
  app.get(
    '/localities',
    {schema: {querystring: localityQuerySchema, response: {200: buildPageSchema(localitySchema)}}},
    request => searchLocalities(database, request.language, request.query),
  );

  app.get(
    '/localities/nearest',
    {schema: {querystring: nearestLocalityQuerySchema, response: {200: localitySchema}}},
    request => getNearestLocality(database, request.language, request.query),
  );
}
