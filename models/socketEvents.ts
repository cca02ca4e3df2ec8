import type {Message, SendMessageInput, ThreadKey} from './chat';
import type {OrderEvent, OrderState, PaymentStatus} from './order';
import type {ErrorResponse} from './primitives';

export interface OrderStateEvent {
  orderId: string;
  storeId: string;
  state: OrderState;
  paymentStatus: PaymentStatus;
  /** The timeline action that caused the event, and the user who performed it. */
  action: OrderEvent['action'];
  actorId: string;
}

/** The thread of a chat event and the participant who caused it, which an alert needs. */
export interface ChatEventOrigin extends ThreadKey {
  actorId: string;
  /** The name under which the recipient knows the other participant. */
  peerName: string;
}

export interface ThreadReadEvent extends ThreadKey {
  /** The peer has read every message up to this one. */
  sequenceNumber: number;
}

export type SendAcknowledgement = {message: Message} | {error: ErrorResponse};

export interface ServerToClientEvents {
  'message:new': (message: Message, origin: ChatEventOrigin) => void;
  'proposal:update': (message: Message, origin: ChatEventOrigin) => void;
  'thread:read': (event: ThreadReadEvent) => void;
  'order:state': (event: OrderStateEvent) => void;
  /** A ledger entry that no order action wrote. */
  'balance:update': (event: {storeId: string}) => void;
  'dashboard:tick': (event: {storeId: string}) => void;
}

export interface ClientToServerEvents {
  'message:send': (
    input: SendMessageInput,
    acknowledge: (acknowledgement: SendAcknowledgement) => void,
  ) => void;
}
