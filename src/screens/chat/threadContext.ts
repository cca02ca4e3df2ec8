import type {MessageItem, ThreadKey} from '@gallihaat/models/chat';
import type {Role} from '@gallihaat/models/primitives';
import {createContext} from 'react';
import {useRequiredContext} from '../../context/useRequiredContext';
import type {OutgoingContent} from '../../features/outboxSlice';
import type {DisplayedMessage} from './deliveryStatus';

export interface ItemReference {
  storeItemId: string;
  item: MessageItem;
}

export interface ProposalSubject extends ItemReference {
  /** The price of the proposal that is being countered. */
  peerPriceMinor?: number | null;
}

/** The value is constant for the life of the screen, so it never re-renders a message row. */
export interface ThreadContextValue {
  threadKey: ThreadKey;
  role: Role;
  /** Adds a message to the outbox and scrolls to it. */
  queueMessage: (content: OutgoingContent) => void;
  /** Opens the sheet that takes the price. */
  startProposal: (subject: ProposalSubject) => void;
  /** Opens the sheet that copies or reports the message. */
  selectMessage: (message: DisplayedMessage) => void;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  return useRequiredContext(ThreadContext, 'ThreadContext');
}
