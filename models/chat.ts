import {z} from 'zod';
import {itemCategorySchema, storeCategorySchema} from './categories';
import {languageSchema} from './language';
import {MAX_MESSAGE_LENGTH} from './limits';
import {mediaUrlSchema} from './media';
import {amountMinorSchema} from './money';
import {pageQuerySchema} from './pagination';
import {idSchema, roleSchema, timestampSchema} from './primitives';
import {buildTextSchema} from './text';
import {unitSchema} from './units';

/** How long a proposal can be accepted, and how long its price then applies. */
export const PROPOSAL_VALIDITY_HOURS = 24;

const messageTextSchema = buildTextSchema(1, MAX_MESSAGE_LENGTH);
export const sequenceNumberSchema = z.int32().min(0);

const messageEnvelopeSchema = z.object({id: idSchema, threadId: idSchema});
const itemMessageSchema = messageEnvelopeSchema.extend({
  storeItemId: idSchema,
  body: buildTextSchema(0, MAX_MESSAGE_LENGTH).default(''),
});

export const sendMessageSchema = z.discriminatedUnion('type', [
  messageEnvelopeSchema.extend({type: z.literal('text'), body: messageTextSchema}),
  messageEnvelopeSchema.extend({type: z.literal('photo'), body: mediaUrlSchema}),
  itemMessageSchema.extend({type: z.literal('product')}),
  itemMessageSchema.extend({
    type: z.literal('proposal'),
    proposedPriceMinor: amountMinorSchema,
    /** The unit that the sender saw. The proposal is refused if the item now has another. */
    unit: unitSchema.optional(),
  }),
]);
export type SendMessageInput = z.infer<typeof sendMessageSchema>;

/** An item as it was when a message about it was sent. */
const messageItemSchema = z.object({
  /** Both participants receive the same message, so it has the name in every language. */
  names: z.record(languageSchema, z.string()),
  category: itemCategorySchema,
  /** The list price. */
  priceMinor: z.int(),
  unit: unitSchema,
  photoUrl: mediaUrlSchema.nullable(),
});
export type MessageItem = z.infer<typeof messageItemSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** Counts from 1 in each thread. */
  sequenceNumber: z.int(),
  senderId: idSchema,
  type: z.enum(['text', 'photo', 'product', 'proposal']),
  /** The text, or a photo's URL. */
  body: z.string(),
  /** Null once the item is deleted. */
  storeItemId: idSchema.nullable(),
  item: messageItemSchema.nullable(),
  proposedPriceMinor: z.int().nullable(),
  proposalState: z.enum(['pending', 'accepted', 'rejected']).nullable(),
  /** Set while a pending proposal can be accepted, and while an accepted one sets the price. */
  expiresAt: timestampSchema.nullable(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The fields that the sender chooses, which a message already has while it is queued. */
export type MessageContent = Pick<
  Message,
  'type' | 'body' | 'storeItemId' | 'item' | 'proposedPriceMinor'
>;

/** A thread as one participant sees it. The peer is the other participant. */
export const threadSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  buyerId: idSchema,
  role: roleSchema,
  peerId: idSchema,
  /** The store's name for the buyer, and the customer's name for the seller. */
  peerName: z.string(),
  storeCategory: storeCategorySchema,
  storePhotoUrl: mediaUrlSchema.nullable(),
  /** Only the seller receives it. */
  customerId: idSchema.nullable(),
  hasBlockedPeer: z.boolean(),
  unreadCount: z.int(),
  readSequenceNumber: z.int(),
  peerReadSequenceNumber: z.int(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

/** Identifies a thread before the server has created it. */
export type ThreadKey = Pick<Thread, 'storeId' | 'buyerId'>;

export function isSameThread(first: ThreadKey, second: ThreadKey): boolean {
  return first.storeId === second.storeId && first.buyerId === second.buyerId;
}

export const threadParamsSchema = z.object({threadId: idSchema});

export const threadQuerySchema = pageQuerySchema.extend({role: roleSchema.optional()});
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const openThreadSchema = z.object({storeId: idSchema, buyerId: idSchema.optional()});
export type OpenThreadInput = z.infer<typeof openThreadSchema>;

export const readMarkSchema = z.object({sequenceNumber: sequenceNumberSchema});

export const proposalParamsSchema = z.object({messageId: idSchema});
export const proposalActionSchema = z.object({action: z.enum(['accept', 'reject'])});
export type ProposalAction = z.infer<typeof proposalActionSchema>['action'];

/** `id` becomes the id of the reminder's message. */
export const sendReminderSchema = z.object({id: idSchema, storeId: idSchema, customerId: idSchema});
export type SendReminderInput = z.infer<typeof sendReminderSchema>;
