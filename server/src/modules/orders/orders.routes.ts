import {
  orderDetailSchema,
  orderListQuerySchema,
  orderPageSchema,
  orderParamsSchema,
} from '@gallihaat/models/order';
import {paymentInputSchema, transitionInputSchema} from '@gallihaat/models/orderRequests';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {sendSerializedPage} from '../../http/serializedPage';
import {getOrderDetail} from './orderDetail.service';
import {listOrders} from './orderList.service';
import {updateOrderPayment} from './payments.service';
import {transitionOrder} from './transitions.service';

export function registerOrderRoutes(app: HttpApp, context: ServiceContext): void {
  app.get(
    '/orders',
    {schema: {querystring: orderListQuerySchema, response: {200: orderPageSchema}}},
    async (request, reply) =>
      sendSerializedPage(reply, await listOrders(context, request, request.query)),
  );

  app.get(
    '/orders/:orderId',
    {schema: {params: orderParamsSchema, response: {200: orderDetailSchema}}},
    request => getOrderDetail(context, request, request.params.orderId),
  );

  app.post(
    '/orders/:orderId/transitions',
    {
      schema: {
        params: orderParamsSchema,
        body: transitionInputSchema,
        response: {200: orderDetailSchema},
      },
    },
    request => transitionOrder(context, request, request.params.orderId, request.body),
  );

  app.post(
    '/orders/:orderId/payment',
    {
      schema: {
        params: orderParamsSchema,
        body: paymentInputSchema,
        response: {200: orderDetailSchema},
      },
    },
    request => updateOrderPayment(context, request, request.params.orderId, request.body),
  );
}
