import {
  isAwaitingPrices,
  VOID_ORDER_STATES,
  type OrderDetail,
  type TransitionAction,
} from '@gallihaat/models/order';
import {listTransitionActions, ORDER_TRANSITIONS} from '@gallihaat/models/orderTransitions';

interface TransitionLayout {
  /** The step that moves the order forward. */
  primaryAction: TransitionAction | undefined;
  /** Changing prices that already exist is optional, and is offered with the order's lines. */
  canChangePrices: boolean;
  otherActions: TransitionAction[];
}

/** Assigns each transition that the viewer can perform to its part of the order screen. */
export function getTransitionLayout(order: OrderDetail): TransitionLayout {
  const allowedActions = listTransitionActions(order);
  const canChangePrices = allowedActions.includes('set_prices') && !isAwaitingPrices(order);
  const actions = allowedActions
    .filter(action => !(action === 'set_prices' && canChangePrices))
    // To a seller, cancelling a new order means the same as rejecting it.
    .filter(action => !(action === 'cancel' && allowedActions.includes('reject')));
  const primaryAction = actions.find(
    action => !VOID_ORDER_STATES.includes(ORDER_TRANSITIONS[action].toState),
  );
  return {
    primaryAction,
    canChangePrices,
    otherActions: actions.filter(action => action !== primaryAction),
  };
}
