import {
  createCustomerSchema,
  customerParamsSchema,
  customerQuerySchema,
  customerSchema,
  customPriceParamsSchema,
  customPriceSchema,
  mergeCustomersSchema,
  setCustomPriceSchema,
  updateCustomerSchema,
} from '@gallihaat/models/customer';
import {buildPageSchema, pageQuerySchema} from '@gallihaat/models/pagination';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {getCustomer, listCustomers} from './customerList.service';
import {mergeCustomers} from './customerMerge.service';
import {createUnregisteredCustomer, updateCustomer} from './customers.service';
import {deleteCustomPrice, listCustomPrices, setCustomPrice} from './customPrices.service';

export function registerCustomerRoutes(app: HttpApp, context: ServiceContext): void {
  const {database} = context;

  app.get(
    '/stores/:storeId/customers',
    {
      schema: {
        params: storeParamsSchema,
        querystring: customerQuerySchema,
        response: {200: buildPageSchema(customerSchema)},
      },
    },
    async ({params, query, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return listCustomers(database, params.storeId, query);
    },
  );

  app.post(
    '/stores/:storeId/customers',
    {
      schema: {
        params: storeParamsSchema,
        body: createCustomerSchema,
        response: {201: customerSchema},
      },
    },
    async ({body, params, userId}, reply) => {
      const store = await requireOwnedStore(database, params.storeId, userId);
      return reply.code(201).send(await createUnregisteredCustomer(context, store, body));
    },
  );

  app.get(
    '/stores/:storeId/customers/:customerId',
    {schema: {params: customerParamsSchema, response: {200: customerSchema}}},
    async ({params, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return getCustomer(database, params);
    },
  );

  app.patch(
    '/stores/:storeId/customers/:customerId',
    {
      schema: {
        params: customerParamsSchema,
        body: updateCustomerSchema,
        response: {200: customerSchema},
      },
    },
    async ({body, params, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return updateCustomer(database, params, body);
    },
  );

  app.post(
    '/stores/:storeId/customers/:customerId/merge',
    {
      schema: {
        params: customerParamsSchema,
        body: mergeCustomersSchema,
        response: {200: customerSchema},
      },
    },
    async ({body, params, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return mergeCustomers(context, userId, params, body.sourceCustomerId);
    },
  );

  app.get(
    '/stores/:storeId/customers/:customerId/prices',
    {
      schema: {
        params: customerParamsSchema,
        querystring: pageQuerySchema,
        response: {200: buildPageSchema(customPriceSchema)},
      },
    },
    async ({language, params, query, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return listCustomPrices(context, params, query, language);
    },
  );

  app.put(
    '/stores/:storeId/customers/:customerId/prices/:itemId',
    {
      schema: {
        params: customPriceParamsSchema,
        body: setCustomPriceSchema,
        response: {200: customPriceSchema},
      },
    },
    async ({body, language, params, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return setCustomPrice(context, params, body.priceMinor, language);
    },
  );

  app.delete(
    '/stores/:storeId/customers/:customerId/prices/:itemId',
    {schema: {params: customPriceParamsSchema, response: {200: customPriceSchema}}},
    async ({language, params, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return deleteCustomPrice(context, params, language);
    },
  );
}
