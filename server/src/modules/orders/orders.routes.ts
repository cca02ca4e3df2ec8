import {
  orderDetailSchema,
  orderListQuerySchema,
  orderParamsSchema,
  orderSchema,
} from '@gallihaat/models/order';
import {buildPageSchema} from '@gallihaat/models/pagination';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {getOrderDetail} from './orderDetail.service';
import {listOrders} from './orderList.service';

export function registerOrderRoutes(app: HttpApp, context: ServiceContext): void {
  app.get(
    '/orders',
    {schema: {querystring: orderListQuerySchema, response: {200: buildPageSchema(orderSchema)}}},
    request => listOrders(context, request, request.query),
  );

  app.get(
    '/orders/:orderId',
    {schema: {params: orderParamsSchema, response: {200: orderDetailSchema}}},
    request => getOrderDetail(context, request, request.params.orderId),
  );
}
