import type {GroupUserKey} from '@gallihaat/models/group';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {endPostOffers} from '../offers/offerLifecycle.service';
import {assertGroupAdmin, lockGroup} from './groupAccess.service';
import {generateInviteCode} from './invites.service';

async function addToMemberCount(
  transaction: Database,
  groupId: string,
  delta: number,
): Promise<number> {
  const {memberCount} = await transaction
    .updateTable('groups')
    .set(builder => ({memberCount: builder('memberCount', '+', delta)}))
    .where('id', '=', groupId)
    .returning('memberCount')
    .executeTakeFirstOrThrow();
  return memberCount;
}

/** Resolves to false when `table` had no such row. */
export async function deleteGroupUser(
  database: Database,
  table: 'groupMembers' | 'groupJoinRequests',
  {groupId, userId}: GroupUserKey,
): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom(table)
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Does nothing for an existing member. The caller holds the lock on the group. */
export async function insertMember(
  transaction: Database,
  key: GroupUserKey,
  createdAt: Timestamp,
): Promise<void> {
  const insertedMember = await transaction
    .insertInto('groupMembers')
    .values({...key, createdAt})
    .onConflict(conflict => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (insertedMember) {
    await addToMemberCount(transaction, key.groupId, 1);
    await deleteGroupUser(transaction, 'groupJoinRequests', key);
  }
}

/** Foreign keys cascade to the group's members, join requests and posts. */
export async function deleteGroup(
  transaction: Database,
  groupId: string,
  timestamp: Timestamp,
): Promise<void> {
  await lockGroup(transaction, groupId);
  await endPostOffers(transaction, {groupId}, timestamp);
  await transaction.deleteFrom('groups').where('id', '=', groupId).execute();
}

async function leaveGroup(
  transaction: Database,
  key: GroupUserKey,
  timestamp: Timestamp,
): Promise<void> {
  await lockGroup(transaction, key.groupId);
  if (!(await deleteGroupUser(transaction, 'groupMembers', key))) {
    return;
  }
  const memberCount = await addToMemberCount(transaction, key.groupId, -1);
  if (memberCount === 0) {
    await deleteGroup(transaction, key.groupId, timestamp);
  }
}

async function removeOtherMember(
  transaction: Database,
  adminId: string,
  key: GroupUserKey,
): Promise<void> {
  await lockGroup(transaction, key.groupId);
  await assertGroupAdmin(transaction, key.groupId, adminId);
  if (!(await deleteGroupUser(transaction, 'groupMembers', key))) {
    return;
  }
  await addToMemberCount(transaction, key.groupId, -1);
  // The removed member knows the current code.
  await transaction
    .updateTable('groups')
    .set({inviteCode: generateInviteCode()})
    .where('id', '=', key.groupId)
    .execute();
}

/** The caller leaves, or as the admin removes another member. A repeated request changes nothing. */
export function removeMember(
  {clock, database}: ServiceContext,
  callerId: string,
  key: GroupUserKey,
): Promise<void> {
  return database
    .transaction()
    .execute(transaction =>
      key.userId === callerId
        ? leaveGroup(transaction, key, clock.getTimestamp())
        : removeOtherMember(transaction, callerId, key),
    );
}

/** For account deletion, which holds the lock on the user. */
export async function leaveAllGroups(
  transaction: Database,
  userId: string,
  timestamp: Timestamp,
): Promise<void> {
  const memberships = await transaction
    .selectFrom('groupMembers')
    .select(['groupId', 'userId'])
    .where('userId', '=', userId)
    // A fixed lock order prevents a deadlock between two deletions that share groups.
    .orderBy('groupId')
    .execute();
  for (const membership of memberships) {
    await leaveGroup(transaction, membership, timestamp);
  }
}
