import type {Group, GroupUserKey} from '@gallihaat/models/group';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {assertNotBlocked} from '../blocks/blocks.service';
import {lockUserAgainstDeletion} from '../users/userLock';
import {assertGroupAdmin, getGroupAccess, lockGroup} from './groupAccess.service';
import {getGroup} from './groupQueries.service';
import {deleteGroupUser, insertMember} from './members.service';

/** Does nothing for a member, or when the request is already pending. */
export async function createJoinRequest(
  context: ServiceContext,
  userId: string,
  groupId: string,
): Promise<Group> {
  await context.database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, userId);
    await lockGroup(transaction, groupId);
    const {adminId, isMember} = await getGroupAccess(transaction, groupId, userId);
    if (isMember) {
      return;
    }
    await assertNotBlocked(transaction, userId, adminId);
    await transaction
      .insertInto('groupJoinRequests')
      .values({groupId, userId, createdAt: context.clock.getTimestamp()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
  return getGroup(context, userId, groupId);
}

export function approveJoinRequest(
  {clock, database}: ServiceContext,
  callerId: string,
  key: GroupUserKey,
): Promise<void> {
  const {groupId, userId} = key;
  return database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, userId);
    await lockGroup(transaction, groupId);
    await assertGroupAdmin(transaction, groupId, callerId);
    const {isMember} = await getGroupAccess(transaction, groupId, userId);
    if (isMember) {
      return;
    }
    if (!(await deleteGroupUser(transaction, 'groupJoinRequests', key))) {
      throw new ApiError('NOT_FOUND', `User ${userId} has no request to join group ${groupId}`);
    }
    await insertMember(transaction, key, clock.getTimestamp());
  });
}

/** The caller withdraws their own request, or as the admin declines another user's. */
export async function deleteJoinRequest(
  database: Database,
  callerId: string,
  key: GroupUserKey,
): Promise<void> {
  if (key.userId !== callerId) {
    await assertGroupAdmin(database, key.groupId, callerId);
  }
  await deleteGroupUser(database, 'groupJoinRequests', key);
}
