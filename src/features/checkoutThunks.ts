import type {CreateOrderInput} from '@gallihaat/models/checkout';
import type {OrderDetail} from '@gallihaat/models/order';
import type {Quote} from '@gallihaat/models/quote';
import {v4 as generateUuid} from 'uuid';
import {checkoutApi} from '../services/checkoutApi';
import {ordersApi} from '../services/ordersApi';
import {isRefusal} from '../services/requestFailure';
import {orderPlaced, orderRefused, orderSent, selectCart, type PendingOrder} from './cartsSlice';
import type {AppThunk} from './reduxStore';

// Longer than any request stays in flight, and short enough that the buyer still wants the order.
const RESEND_WINDOW_MS = 10 * 60_000;

/** `abandoned`: an old request never reached the server. `unknown`: the order stays pending. */
export type CheckoutResult =
  | {status: 'placed'; order: OrderDetail}
  | {status: 'refused' | 'abandoned' | 'unknown'; error: unknown};

type CheckoutThunk = AppThunk<Promise<CheckoutResult>>;

function recordOutcome(input: CreateOrderInput, response: Promise<OrderDetail>): CheckoutThunk {
  return async dispatch => {
    try {
      const order = await response;
      dispatch(orderPlaced(input));
      return {status: 'placed', order};
    } catch (error) {
      if (!isRefusal(error)) {
        return {status: 'unknown', error};
      }
      dispatch(orderRefused(input));
      return {status: 'refused', error};
    }
  };
}

function sendOrder(input: CreateOrderInput, quote: Quote): CheckoutThunk {
  return async (dispatch, _getState, {flushPersistedState}) => {
    dispatch(orderSent({input, quote, sentAt: Date.now()}));
    // The id must be in storage before the server can see it.
    await flushPersistedState();
    const request = dispatch(checkoutApi.endpoints.placeOrder.initiate(input, {track: false}));
    return dispatch(recordOutcome(input, request.unwrap()));
  };
}

/** Sends a recent request again. An old one is only looked up, so it never orders by surprise. */
export function resolvePendingOrder({input, quote, sentAt}: PendingOrder): CheckoutThunk {
  return async dispatch => {
    if (Date.now() - sentAt < RESEND_WINDOW_MS) {
      return dispatch(sendOrder(input, quote));
    }
    const request = dispatch(
      ordersApi.endpoints.getOrder.initiate(input.id, {subscribe: false, forceRefetch: true}),
    );
    const result = await dispatch(recordOutcome(input, request.unwrap()));
    return result.status === 'refused' ? {...result, status: 'abandoned'} : result;
  };
}

/** Places the cart's order. While one is pending, it resolves that one instead. */
export function submitOrder(fields: Omit<CreateOrderInput, 'id'>, quote: Quote): CheckoutThunk {
  return (dispatch, getState) => {
    const {pendingOrder} = selectCart(getState(), fields.storeId);
    return dispatch(
      pendingOrder
        ? resolvePendingOrder(pendingOrder)
        : sendOrder({...fields, id: generateUuid()}, quote),
    );
  };
}
