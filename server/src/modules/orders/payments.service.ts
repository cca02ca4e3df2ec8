import type {OrderDetail} from '@gallihaat/models/order';
import {
  findPaymentRefusal,
  getAmountDueMinor,
  getPayableMinor,
} from '@gallihaat/models/orderPayment';
import type {PaymentInput} from '@gallihaat/models/orderRequests';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {recordOrderCredit} from '../ledger/orderCredit.service';
import {
  buildRefusalError,
  performOrderAction,
  saveActionEffect,
  type ActionContext,
  type ActionEffect,
} from './orderAction';

/** The amount of the buyer's latest claim, unless the seller has disputed it. */
function getClaimedMinor(order: OrderDetail): number | null {
  const event = order.events.findLast(({action}) => action === 'claim' || action === 'dispute');
  return event?.action === 'claim' ? event.amountMinor : null;
}

async function applyPaymentEffect(
  {transaction, timestamp}: ActionContext,
  order: OrderDetail,
  input: PaymentInput,
): Promise<ActionEffect> {
  switch (input.action) {
    case 'claim': {
      const {paidMinor} = input;
      return {changes: {paymentStatus: 'claimed', paidMinor}, amountMinor: paidMinor};
    }
    case 'confirm': {
      const paidMinor = input.paidMinor ?? getClaimedMinor(order) ?? order.totalMinor;
      return {changes: {paymentStatus: 'confirmed', paidMinor}, amountMinor: paidMinor};
    }
    case 'dispute':
      return {changes: {paymentStatus: 'unpaid', paidMinor: 0}};
    case 'refund':
      return {changes: {paidMinor: getPayableMinor(order)}, amountMinor: -getAmountDueMinor(order)};
    case 'change_method':
      if (input.paymentMethod === 'upi' && !order.isUpiAccepted) {
        throw new ApiError('UPI_NOT_OFFERED', `Store ${order.storeId} has no upiId`);
      }
      return {changes: {paymentMethod: input.paymentMethod}};
    case 'charge_to_ledger': {
      const amountMinor = getAmountDueMinor(order);
      await recordOrderCredit(transaction, order, amountMinor, timestamp);
      return {changes: {paymentMethod: 'khata'}, amountMinor};
    }
  }
}

export async function applyPaymentAction(
  context: ActionContext,
  order: OrderDetail,
  input: PaymentInput,
): Promise<OrderDetail> {
  const refusal = findPaymentRefusal(order, input.action);
  if (refusal) {
    throw buildRefusalError(refusal, order, input.action);
  }
  const effect = await applyPaymentEffect(context, order, input);
  return saveActionEffect(context, order, input.action, effect);
}

export function updateOrderPayment(
  context: ServiceContext,
  caller: Caller,
  orderId: string,
  input: PaymentInput,
): Promise<OrderDetail> {
  return performOrderAction(context, caller, orderId, input, applyPaymentAction);
}
