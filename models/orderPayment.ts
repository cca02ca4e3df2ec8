import {
  PAYMENT_ACTIONS,
  VOID_ORDER_STATES,
  type Order,
  type OrderDetail,
  type PaymentAction,
} from './order';
import {
  findRefusal,
  IS_FULLY_PRICED,
  type OrderCondition,
  type OrderRefusal,
  type OrderRule,
} from './orderRules';

/** What the buyer should end up having paid. */
export function getPayableMinor(order: Pick<Order, 'state' | 'totalMinor'>): number {
  return VOID_ORDER_STATES.includes(order.state) ? 0 : order.totalMinor;
}

/** Positive while the order is underpaid, and negative while it is overpaid. */
export function getAmountDueMinor(
  order: Pick<Order, 'state' | 'totalMinor' | 'paidMinor'>,
): number {
  return getPayableMinor(order) - order.paidMinor;
}

const IS_UNPAID: OrderCondition = {
  isMet: order => order.paymentStatus === 'unpaid',
  refusal: 'PAYMENT_ALREADY_RECORDED',
};

const IS_NOT_KHATA: OrderCondition = {
  isMet: order => order.paymentMethod !== 'khata',
  refusal: 'ORDER_ON_LEDGER',
};

/** The server validates against this table, and the order screen derives its buttons from it. */
const PAYMENT_RULES: Record<PaymentAction, Required<OrderRule>> = {
  claim: {
    roles: ['buyer'],
    conditions: [
      {isMet: order => order.paymentMethod === 'upi', refusal: 'NOT_A_UPI_ORDER'},
      IS_UNPAID,
    ],
  },
  confirm: {roles: ['seller'], conditions: [IS_NOT_KHATA]},
  dispute: {roles: ['seller'], conditions: [IS_NOT_KHATA]},
  refund: {
    roles: ['seller'],
    conditions: [{isMet: order => order.isRefundDue, refusal: 'NO_REFUND_DUE'}],
  },
  change_method: {
    roles: ['buyer'],
    conditions: [IS_UNPAID, {isMet: order => !order.hasLedgerCredit, refusal: 'ORDER_ON_LEDGER'}],
  },
  charge_to_ledger: {
    roles: ['seller'],
    conditions: [
      {isMet: order => order.state === 'completed', refusal: 'INVALID_ORDER_STATE'},
      IS_NOT_KHATA,
      {isMet: order => order.paymentStatus !== 'claimed', refusal: 'CLAIM_UNANSWERED'},
      {isMet: order => getAmountDueMinor(order) > 0, refusal: 'NO_AMOUNT_DUE'},
      {isMet: order => order.buyerId !== null, refusal: 'CUSTOMER_ACCOUNT_DELETED'},
    ],
  },
};

export function findPaymentRefusal(
  order: OrderDetail,
  action: PaymentAction,
): OrderRefusal | undefined {
  const {roles, conditions} = PAYMENT_RULES[action];
  return findRefusal({roles, conditions: [IS_FULLY_PRICED, ...conditions]}, order);
}

/** The payment actions that the viewer of `order` can perform. */
export function listPaymentActions(order: OrderDetail): PaymentAction[] {
  return PAYMENT_ACTIONS.filter(action => !findPaymentRefusal(order, action));
}
