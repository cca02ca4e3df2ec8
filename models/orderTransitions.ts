import {
  isCourierOrder,
  TRANSITION_ACTIONS,
  type OrderDetail,
  type OrderState,
  type TransitionAction,
} from './order';
import {
  findRefusal,
  IS_FULLY_PRICED,
  type OrderCondition,
  type OrderRefusal,
  type OrderRule,
} from './orderRules';

interface OrderTransition extends OrderRule {
  fromStates: OrderState[];
  toState: OrderState;
}

const IS_NOT_COURIER_ORDER: OrderCondition = {
  isMet: order => !isCourierOrder(order),
  refusal: 'COURIER_FEE_NOT_SET',
};

const IS_DELIVERY_ORDER: OrderCondition = {
  isMet: order => order.fulfilment === 'delivery',
  refusal: 'NOT_A_DELIVERY_ORDER',
};

/** The server validates against this table, and the order screen derives its buttons from it. */
export const ORDER_TRANSITIONS: Record<TransitionAction, OrderTransition> = {
  accept: {
    fromStates: ['placed'],
    toState: 'accepted',
    roles: ['seller'],
    conditions: [IS_FULLY_PRICED, IS_NOT_COURIER_ORDER],
  },
  set_prices: {fromStates: ['placed', 'priced'], toState: 'priced', roles: ['seller']},
  confirm_prices: {fromStates: ['priced'], toState: 'accepted', roles: ['buyer']},
  mark_ready: {fromStates: ['accepted'], toState: 'ready', roles: ['seller']},
  dispatch: {
    fromStates: ['ready'],
    toState: 'out_for_delivery',
    roles: ['seller'],
    conditions: [IS_DELIVERY_ORDER],
  },
  complete: {fromStates: ['ready', 'out_for_delivery'], toState: 'completed', roles: ['seller']},
  mark_returned: {
    fromStates: ['ready', 'out_for_delivery'],
    toState: 'returned',
    roles: ['seller'],
  },
  reject: {fromStates: ['placed'], toState: 'rejected', roles: ['seller']},
  cancel: {
    fromStates: ['placed', 'priced', 'accepted'],
    toState: 'cancelled',
    roles: ['buyer', 'seller'],
  },
};

export function findTransitionRefusal(
  order: OrderDetail,
  action: TransitionAction,
): OrderRefusal | undefined {
  const {fromStates, roles, conditions = []} = ORDER_TRANSITIONS[action];
  const stateCondition: OrderCondition = {
    isMet: ({state}) => fromStates.includes(state),
    refusal: 'INVALID_ORDER_STATE',
  };
  return findRefusal({roles, conditions: [stateCondition, ...conditions]}, order);
}

/** The transitions that the viewer of `order` can perform, the most usual one first. */
export function listTransitionActions(order: OrderDetail): TransitionAction[] {
  return TRANSITION_ACTIONS.filter(action => !findTransitionRefusal(order, action));
}
