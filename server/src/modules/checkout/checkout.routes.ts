import {createOrderSchema} from '@gallihaat/models/checkout';
import {orderDetailSchema} from '@gallihaat/models/order';
import {quoteInputSchema, quoteSchema} from '@gallihaat/models/quote';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {placeOrder} from './checkout.service';
import {getQuote} from './quote.service';

export function registerCheckoutRoutes(app: HttpApp, context: ServiceContext): void {
  app.post(
    '/orders/quote',
    {schema: {body: quoteInputSchema, response: {200: quoteSchema}}},
    request => getQuote(context, request, request.body),
  );

  app.post(
    '/orders',
    {schema: {body: createOrderSchema, response: {201: orderDetailSchema}}},
    async (request, reply) =>
      reply.code(201).send(await placeOrder(context, request, request.body)),
  );
}
