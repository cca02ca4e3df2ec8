import {BUYER, SELLER, STORE_ID, TEST_START_TIME} from './renderApp';

export const THREAD_KEY = {storeId: STORE_ID, buyerId: BUYER.id};

/** As the buyer sees it. */
export const THREAD = {
  ...THREAD_KEY,
  id: 'thread-1',
  role: 'buyer',
  peerId: SELLER.id,
  peerName: 'Test Kirana',
  storeCategory: 'grocery',
  storePhotoUrl: null,
  customerId: null,
  hasBlockedPeer: false,
  unreadCount: 0,
  readSequenceNumber: 0,
  peerReadSequenceNumber: 0,
  lastMessage: null,
  lastMessageAt: null,
};

export const SELLER_ORIGIN = {...THREAD_KEY, actorId: SELLER.id, peerName: 'Test Kirana'};

/** A text message from the seller, unless `fields` say otherwise. */
export function buildMessage(sequenceNumber, fields = {}) {
  return {
    id: `message-${sequenceNumber}`,
    threadId: THREAD.id,
    sequenceNumber,
    senderId: SELLER.id,
    type: 'text',
    body: `Text ${sequenceNumber}`,
    storeItemId: null,
    item: null,
    proposedPriceMinor: null,
    proposalState: null,
    expiresAt: null,
    sentAt: TEST_START_TIME,
    ...fields,
  };
}

/** The seller's pending proposal of ₹85 for an item listed at ₹100 a kg. */
export function buildProposal(fields = {}) {
  return buildMessage(1, {
    type: 'proposal',
    body: '',
    storeItemId: 'item-1',
    item: {
      names: {en: 'Toor dal', hi: 'तूर दाल', mr: 'तूर डाळ'},
      category: 'pulses',
      priceMinor: 10_000,
      unit: 'kg',
      photoUrl: null,
    },
    proposedPriceMinor: 8500,
    proposalState: 'pending',
    expiresAt: '2027-03-11T06:30:00.000Z',
    ...fields,
  });
}
