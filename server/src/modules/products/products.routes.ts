import {buildPageSchema} from '@gallihaat/models/pagination';
import {globalProductSchema, productQuerySchema} from '@gallihaat/models/product';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {searchProducts} from './productSearch.service';
import {searchWithSpellingFallback} from './spelling.service';

export function registerProductRoutes(app: HttpApp, {database}: ServiceContext): void {
  app.get(
    '/products',
    {
      schema: {
        querystring: productQuerySchema,
        response: {200: buildPageSchema(globalProductSchema)},
      },
    },
    request =>
      searchWithSpellingFallback(database, request.query, input =>
        searchProducts(database, request, input),
      ),
  );
}
