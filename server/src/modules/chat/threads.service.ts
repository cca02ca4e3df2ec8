import type {
  Message,
  OpenThreadInput,
  Thread,
  ThreadKey,
  ThreadQuery,
} from '@gallihaat/models/chat';
import type {Page} from '@gallihaat/models/pagination';
import {idSchema, ROLES} from '@gallihaat/models/primitives';
import type {SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database, Row, Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {buildPage, decodeCursor} from '../../http/pagination';
import type {Settings} from '../../settings';
import {assertNotBlocked} from '../blocks/blocks.service';
import {ensureCustomer} from '../ledger/customerLifecycle.service';
import {getMediaUrl} from '../media/media.service';
import {requireStore, type VisibleStore} from '../stores/storeAccess.service';
import {getUser} from '../users/users.service';
import {loadMessages} from './messageRecords';
import {lockParticipants} from './participants.service';

const threadCursorSchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), idSchema]);

interface ThreadRecord extends Row<'threads'> {
  sellerId: string;
  storeName: string;
  storeCategory: Thread['storeCategory'];
  storePhotoId: string | null;
  customerName: string;
  lastMessageId: string | null;
  hasBlockedPeer: boolean;
}

function selectVisibleThreads(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'threads' | 'stores' | 'customers', ThreadRecord> {
  return database
    .selectFrom('threads')
    .innerJoin('stores', 'stores.id', 'threads.storeId')
    .innerJoin('customers', 'customers.id', 'threads.customerId')
    .selectAll('threads')
    .select(({exists, ref, selectFrom}) => [
      'stores.ownerId as sellerId',
      'stores.name as storeName',
      'stores.category as storeCategory',
      'stores.photoId as storePhotoId',
      'customers.name as customerName',
      selectFrom('messages')
        .select('messages.id')
        .whereRef('messages.threadId', '=', 'threads.id')
        .orderBy('messages.sequenceNumber', 'desc')
        .limit(1)
        .as('lastMessageId'),
      exists(
        selectFrom('userBlocks')
          .select('blockedId')
          .where('blockerId', '=', userId)
          .where('blockedId', 'in', [ref('threads.buyerId'), ref('stores.ownerId').$notNull()]),
      ).as('hasBlockedPeer'),
    ])
    .where('stores.hiddenAt', 'is', null)
    .$narrowType<{sellerId: string; hasBlockedPeer: boolean}>();
}

function loadLastMessages(context: ServiceContext, records: ThreadRecord[]): Promise<Message[]> {
  return loadMessages(
    context,
    records.flatMap(record => record.lastMessageId ?? []),
  );
}

function mapThread(
  settings: Settings,
  record: ThreadRecord,
  userId: string,
  lastMessages: Message[],
): Thread {
  const isBuyer = record.buyerId === userId;
  const role = isBuyer ? 'buyer' : 'seller';
  const peerRole = isBuyer ? 'seller' : 'buyer';
  return {
    id: record.id,
    storeId: record.storeId,
    buyerId: record.buyerId,
    role,
    peerId: isBuyer ? record.sellerId : record.buyerId,
    peerName: isBuyer ? record.storeName : record.customerName,
    storeCategory: record.storeCategory,
    storePhotoUrl: getMediaUrl(settings, record.storePhotoId),
    customerId: isBuyer ? null : record.customerId,
    hasBlockedPeer: record.hasBlockedPeer,
    unreadCount: record[`${role}UnreadCount`],
    readSequenceNumber: record[`${role}ReadSequenceNumber`],
    peerReadSequenceNumber: record[`${peerRole}ReadSequenceNumber`],
    lastMessage: lastMessages.find(message => message.threadId === record.id) ?? null,
    lastMessageAt: record.lastMessageAt,
  };
}

/** The threads that have a message, latest first. */
export async function listThreads(
  context: ServiceContext,
  userId: string,
  {role, cursor, limit}: ThreadQuery,
): Promise<Page<Thread>> {
  const {database, settings} = context;
  const cursorKey = decodeCursor(cursor, threadCursorSchema);
  // With a subquery in place of this value, the planner sorts all of a large store's threads.
  const {storeId: ownStoreId} = await getUser(database, userId);

  let query = selectVisibleThreads(database, userId)
    .where(({eb, or}) =>
      or(
        (role ? [role] : ROLES).map(listedRole =>
          listedRole === 'buyer'
            ? eb('threads.buyerId', '=', userId)
            : eb('threads.storeId', '=', ownStoreId),
        ),
      ),
    )
    .where('threads.lastMessageAt', 'is not', null)
    .$narrowType<{lastMessageAt: string}>()
    .orderBy('threads.lastMessageAt', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(limit + 1);
  if (cursorKey) {
    const [timeMs, threadId] = cursorKey;
    const lastMessageAt = new Date(timeMs).toISOString();
    query = query.where(({eb, refTuple, tuple}) =>
      eb(refTuple('threads.lastMessageAt', 'threads.id'), '<', tuple(lastMessageAt, threadId)),
    );
  }

  const records = await query.execute();
  const lastMessages = await loadLastMessages(context, records);
  return buildPage(
    records,
    limit,
    record => [Date.parse(record.lastMessageAt), record.id],
    record => mapThread(settings, record, userId, lastMessages),
  );
}

export async function getThread(
  context: ServiceContext,
  userId: string,
  threadId: string,
): Promise<Thread> {
  const record = await selectVisibleThreads(context.database, userId)
    .where('threads.id', '=', threadId)
    .where(({or}) => or({'threads.buyerId': userId, 'stores.ownerId': userId}))
    .executeTakeFirst();
  if (!record) {
    throw new ApiError('NOT_FOUND', `User ${userId} cannot read thread ${threadId}`);
  }
  return mapThread(context.settings, record, userId, await loadLastMessages(context, [record]));
}

async function requireCustomerId(database: Database, threadKey: ThreadKey): Promise<string> {
  const {storeId, buyerId} = threadKey;
  const customer = await database
    .selectFrom('customers')
    .select('id')
    .where(({and}) => and({storeId, buyerId}))
    .executeTakeFirst();
  if (!customer) {
    throw new ApiError('NOT_FOUND', `User ${buyerId} is not a customer of store ${storeId}`);
  }
  return customer.id;
}

function createThread(
  {clock, database}: ServiceContext,
  userId: string,
  store: VisibleStore,
  buyerId: string,
): Promise<{id: string}> {
  const threadKey = {storeId: store.id, buyerId};
  return database.transaction().execute(async transaction => {
    await lockParticipants(transaction, threadKey);
    const customerId =
      userId === buyerId
        ? await ensureCustomer(
            transaction,
            {...threadKey, isPhoneShared: false},
            clock.getTimestamp(),
          )
        : await requireCustomerId(transaction, threadKey);
    await assertNotBlocked(transaction, buyerId, store.ownerId);

    return transaction
      .insertInto('threads')
      .values({...threadKey, customerId})
      .onConflict(conflict => conflict.columns(['buyerId', 'storeId']).doUpdateSet({customerId}))
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Returns the thread between a store and a buyer, which the first call creates. */
export async function openThread(
  context: ServiceContext,
  userId: string,
  {storeId, buyerId = userId}: OpenThreadInput,
): Promise<Thread> {
  const store = await requireStore(context.database, storeId);
  if (userId !== buyerId && userId !== store.ownerId) {
    throw new ApiError(
      'FORBIDDEN',
      `User ${userId} is neither buyerId nor the owner of ${storeId}`,
    );
  }
  if (buyerId === store.ownerId) {
    throw new ApiError('OWN_STORE_CHAT', `User ${buyerId} owns store ${storeId}`);
  }

  const existing = await context.database
    .selectFrom('threads')
    .select('id')
    .where(({and}) => and({storeId, buyerId}))
    .executeTakeFirst();
  const {id} = existing ?? (await createThread(context, userId, store, buyerId));
  return getThread(context, userId, id);
}

export async function deleteStoreThreads(transaction: Database, storeId: string): Promise<void> {
  await transaction.deleteFrom('threads').where('storeId', '=', storeId).execute();
}
