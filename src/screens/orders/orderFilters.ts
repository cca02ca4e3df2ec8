import {OPEN_ORDER_STATES, VOID_ORDER_STATES, type OrderFilter} from '@gallihaat/models/order';

export const ORDER_FILTERS = {
  all: {},
  new: {state: ['placed']},
  inProgress: {state: OPEN_ORDER_STATES},
  claimed: {payment: 'claimed'},
  refundDue: {payment: 'refund_due'},
  completed: {state: ['completed']},
  void: {state: VOID_ORDER_STATES},
} satisfies Record<string, Omit<OrderFilter, 'role'>>;
export type OrderFilterName = keyof typeof ORDER_FILTERS;
