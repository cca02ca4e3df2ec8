import type {OrderDetail} from './order';
import type {Role} from './primitives';

/** The error code with which the server refuses an order action. */
export type OrderRefusal =
  | 'FORBIDDEN'
  | 'ORDER_READ_ONLY'
  | 'INVALID_ORDER_STATE'
  | 'ORDER_NOT_PRICED'
  | 'COURIER_FEE_NOT_SET'
  | 'NOT_A_DELIVERY_ORDER'
  | 'NOT_A_UPI_ORDER'
  | 'ORDER_ON_LEDGER'
  | 'PAYMENT_ALREADY_RECORDED'
  | 'CLAIM_UNANSWERED'
  | 'NO_REFUND_DUE'
  | 'NO_AMOUNT_DUE'
  | 'CUSTOMER_ACCOUNT_DELETED';

export interface OrderCondition {
  isMet: (order: OrderDetail) => boolean;
  refusal: OrderRefusal;
}

/** Who can perform an action, and when. */
export interface OrderRule {
  roles: Role[];
  conditions?: OrderCondition[];
}

export const IS_FULLY_PRICED: OrderCondition = {
  isMet: order => !order.hasUnpricedLine,
  refusal: 'ORDER_NOT_PRICED',
};

/** The first reason why `rule` refuses the viewer of `order`, or undefined when there is none. */
export function findRefusal(
  {roles, conditions = []}: OrderRule,
  order: OrderDetail,
): OrderRefusal | undefined {
  if (!roles.includes(order.role)) {
    return 'FORBIDDEN';
  }
  if (order.isReadOnly) {
    return 'ORDER_READ_ONLY';
  }
  return conditions.find(condition => !condition.isMet(order))?.refusal;
}
