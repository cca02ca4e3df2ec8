import type {OrderState, PaymentStatus} from './order';

export interface OrderStateEvent {
  orderId: string;
  storeId: string;
  state: OrderState;
  paymentStatus: PaymentStatus;
  /** The timeline action that caused the event, and the user who performed it. */
  action: string;
  actorId: string;
}

export interface ServerToClientEvents {
  'order:state': (event: OrderStateEvent) => void;
  'dashboard:tick': (event: {storeId: string}) => void;
}

export type ClientToServerEvents = Record<never, never>;
