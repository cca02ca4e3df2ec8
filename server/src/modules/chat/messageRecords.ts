import {PROPOSAL_VALIDITY_HOURS, type Message, type MessageItem} from '@gallihaat/models/chat';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {Unit} from '@gallihaat/models/units';
import {addHours} from 'date-fns/addHours';
import {sql, type Insertable, type SelectQueryBuilder} from 'kysely';
import assert from 'node:assert';
import type {ServiceContext} from '../../context';
import type {Database, Row, Tables} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';
import type {ErrorCode} from '../../http/errorCodes';
import {getMediaUrl} from '../media/media.service';

export type ItemSnapshot = Omit<MessageItem, 'photoUrl'>;

/** A message with the current state of the item and the agreed price that it refers to. */
export interface MessageRecord extends Omit<Row<'messages'>, 'itemSnapshot'> {
  itemSnapshot: ItemSnapshot | null;
  currentItemUnit: Unit | null;
  itemPhotoId: string | null;
  priceExpiresAt: Timestamp | null;
}

export type MessageColumns = Insertable<Tables['messages']>;

const RECORD_SELECTION = [
  'id',
  'requestHash',
  'threadId',
  'sequenceNumber',
  'senderId',
  'type',
  'body',
  'photoId',
  'storeItemId',
  'proposedPriceMinor',
  'proposalState',
  'sentAt',
  sql<ItemSnapshot | null>`item_snapshot`.as('itemSnapshot'),
  sql<Unit | null>`(SELECT unit FROM store_items WHERE id = messages.store_item_id)`.as(
    'currentItemUnit',
  ),
  sql<string | null>`(SELECT photo_id FROM store_items WHERE id = messages.store_item_id)`.as(
    'itemPhotoId',
  ),
  sql<Timestamp | null>`(SELECT expires_at FROM proposal_prices WHERE message_id = messages.id)`.as(
    'priceExpiresAt',
  ),
] as const;

export function selectMessageRecords(
  database: Database,
): SelectQueryBuilder<Tables, 'messages', MessageRecord> {
  return database.selectFrom('messages').select(RECORD_SELECTION);
}

const insertRecord = prepareQuery((transaction, columns: Operands<MessageColumns>) =>
  transaction.insertInto('messages').values(columns).returning(RECORD_SELECTION),
);

export async function insertMessageRecord(
  transaction: Database,
  columns: MessageColumns,
): Promise<MessageRecord> {
  const [record] = await insertRecord(transaction, columns);
  assert(record, `Inserting message ${columns.id} returned no row`);
  return record;
}

export function getProposalExpiry(startTime: Timestamp): Timestamp {
  return addHours(startTime, PROPOSAL_VALIDITY_HOURS).toISOString();
}

/** The reason why a pending proposal cannot be accepted at `timestamp`, or null if it can. */
export function findAcceptanceRefusal(
  proposal: MessageRecord,
  timestamp: Timestamp,
): ErrorCode | null {
  if (proposal.currentItemUnit !== proposal.itemSnapshot?.unit) {
    return 'PROPOSAL_ITEM_CHANGED';
  }
  return getProposalExpiry(proposal.sentAt) <= timestamp ? 'PROPOSAL_EXPIRED' : null;
}

function getUpcomingExpiry(record: MessageRecord, timestamp: Timestamp): Timestamp | null {
  if (record.proposalState === 'pending') {
    return findAcceptanceRefusal(record, timestamp) ? null : getProposalExpiry(record.sentAt);
  }
  return record.priceExpiresAt && record.priceExpiresAt > timestamp ? record.priceExpiresAt : null;
}

export function mapMessage({clock, settings}: ServiceContext, record: MessageRecord): Message {
  const {itemSnapshot} = record;
  return {
    id: record.id,
    threadId: record.threadId,
    sequenceNumber: record.sequenceNumber,
    senderId: record.senderId,
    type: record.type,
    body: getMediaUrl(settings, record.photoId) ?? record.body,
    storeItemId: record.storeItemId,
    item: itemSnapshot && {...itemSnapshot, photoUrl: getMediaUrl(settings, record.itemPhotoId)},
    proposedPriceMinor: record.proposedPriceMinor,
    proposalState: record.proposalState,
    expiresAt: getUpcomingExpiry(record, clock.getTimestamp()),
    sentAt: record.sentAt,
  };
}

const findRecordsById = prepareQuery((database, {messageId}: Operands<{messageId: string}>) =>
  selectMessageRecords(database).where('id', '=', messageId),
);

export async function findMessageRecord(
  database: Database,
  messageId: string,
): Promise<MessageRecord | undefined> {
  const [record] = await findRecordsById(database, {messageId});
  return record;
}

export async function requireMessageRecord(
  database: Database,
  messageId: string,
): Promise<MessageRecord> {
  const record = await findMessageRecord(database, messageId);
  if (!record) {
    throw new ApiError('NOT_FOUND', `Message ${messageId} does not exist`);
  }
  return record;
}

export async function loadMessages(
  context: ServiceContext,
  messageIds: string[],
): Promise<Message[]> {
  if (messageIds.length === 0) {
    return [];
  }
  const records = await selectMessageRecords(context.database)
    .where('id', 'in', messageIds)
    .execute();
  return records.map(record => mapMessage(context, record));
}
