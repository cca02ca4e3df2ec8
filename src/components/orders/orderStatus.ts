import {
  isAwaitingPrices,
  isTotalAgreed,
  type OrderSummary,
  type OrderState,
} from '@gallihaat/models/order';
import {getAmountDueMinor, getPayableMinor} from '@gallihaat/models/orderPayment';
import type {Role} from '@gallihaat/models/primitives';
import type messages from '../../locales/en/orders.json';
import type {StatusTone} from '../../utils/theme';
import type {IconName} from '../Icon';

export const STATE_STYLES: Record<OrderState, {tone: StatusTone; icon: IconName}> = {
  placed: {tone: 'warning', icon: 'clock-outline'},
  priced: {tone: 'warning', icon: 'tag-outline'},
  accepted: {tone: 'accent', icon: 'package-variant'},
  ready: {tone: 'accent', icon: 'package-variant-closed-check'},
  out_for_delivery: {tone: 'accent', icon: 'moped-outline'},
  completed: {tone: 'success', icon: 'check-circle-outline'},
  cancelled: {tone: 'danger', icon: 'close-circle-outline'},
  rejected: {tone: 'danger', icon: 'close-circle-outline'},
  returned: {tone: 'danger', icon: 'keyboard-return'},
};

export type PaymentSummary = keyof typeof messages.payment.badges;

export function getPaymentSummary(order: OrderSummary): PaymentSummary {
  if (order.paymentStatus === 'claimed') {
    return 'claimed';
  }
  if (order.isRefundDue) {
    return 'refundDue';
  }
  if (getPayableMinor(order) === 0 && !isAwaitingPrices(order)) {
    return 'nothingDue';
  }
  if (order.paymentMethod === 'khata') {
    return 'khata';
  }
  if (order.paidMinor === 0) {
    return 'unpaid';
  }
  return getAmountDueMinor(order) > 0 ? 'partlyPaid' : 'paid';
}

type NextStep = keyof typeof messages.nextSteps;

function getSellerNextStep(order: OrderSummary): NextStep | undefined {
  if (order.paymentStatus === 'claimed') {
    return 'checkPayment';
  }
  if (order.isRefundDue) {
    return 'refund';
  }
  const stepsByState: Partial<Record<OrderState, NextStep>> = {
    placed: isAwaitingPrices(order) ? 'setPrices' : 'review',
    accepted: 'pack',
    ready: order.fulfilment === 'delivery' ? 'dispatch' : 'complete',
    out_for_delivery: 'complete',
  };
  return stepsByState[order.state];
}

function getBuyerNextStep(order: OrderSummary): NextStep | undefined {
  if (order.state === 'priced') {
    return 'confirmPrices';
  }
  if (
    order.paymentMethod === 'upi' &&
    getPaymentSummary(order) === 'unpaid' &&
    isTotalAgreed(order)
  ) {
    return 'pay';
  }
  return order.state === 'ready' && order.fulfilment === 'pickup' ? 'collect' : undefined;
}

/** What `role` should do next, or undefined while the order needs nothing from them. */
export function getNextStep(order: OrderSummary, role: Role): NextStep | undefined {
  return role === 'seller' ? getSellerNextStep(order) : getBuyerNextStep(order);
}
