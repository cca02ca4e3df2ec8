import type {CreateOrderInput} from '@gallihaat/models/checkout';
import type {OrderDetail} from '@gallihaat/models/order';
import type {Quote} from '@gallihaat/models/quote';
import {v4 as generateUuid} from 'uuid';
import {checkoutApi} from '../services/checkoutApi';
import {ordersApi} from '../services/ordersApi';
import {getWriteOutcome, sendPersistedWrite, type WriteOutcome} from '../services/persistedWrite';
import {orderPlaced, orderRefused, orderSent, selectCart, type PendingOrder} from './cartsSlice';
import type {AppThunk} from './reduxStore';

// Longer than any request stays in flight, and short enough that the buyer still wants the order.
const RESEND_WINDOW_MS = 10 * 60_000;

/** `abandoned`: an old request never reached the server. */
export type CheckoutOutcome = WriteOutcome<OrderDetail> | {status: 'abandoned'};

type CheckoutThunk = AppThunk<Promise<CheckoutOutcome>>;

function recordOutcome(input: CreateOrderInput, {status}: WriteOutcome): AppThunk {
  return dispatch => {
    if (status !== 'unconfirmed') {
      dispatch(status === 'saved' ? orderPlaced(input) : orderRefused(input));
    }
  };
}

function sendOrder(input: CreateOrderInput, quote: Quote): CheckoutThunk {
  return async (dispatch, getState) => {
    const isResend = selectCart(getState(), input.storeId).pendingOrder !== null;
    const placeOrder = (): Promise<OrderDetail> =>
      dispatch(checkoutApi.endpoints.placeOrder.initiate(input, {track: false})).unwrap();

    dispatch(orderSent({input, quote, sentAt: Date.now()}));
    const outcome = await dispatch(sendPersistedWrite(placeOrder, {isResend}));
    dispatch(recordOutcome(input, outcome));
    return outcome;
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
    const outcome = await getWriteOutcome(request.unwrap());
    dispatch(recordOutcome(input, outcome));
    return outcome.status === 'refused' ? {status: 'abandoned'} : outcome;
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
