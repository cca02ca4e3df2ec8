import type {CreateGroupInput, Group} from '@gallihaat/models/group';
import {randomUUID} from 'node:crypto';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import {assertSameRequest, hashRequest} from '../../http/idempotency';
import {consumeRateLimit} from '../../http/rateLimits';
import {lockUserAgainstDeletion} from '../users/userLock';
import {getGroup, requireGroupRecord} from './groupQueries.service';
import {generateInviteCode} from './invites.service';
import {insertMember} from './members.service';

/** Creates the group, or returns the one that the same request created earlier. */
export async function createGroup(
  context: ServiceContext,
  userId: string,
  input: CreateGroupInput,
): Promise<Group> {
  const groupId = input.id ?? randomUUID();
  const requestHash = hashRequest(userId, input);
  const createdAt = context.clock.getTimestamp();

  await context.database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, userId);
    const insertedGroup = await transaction
      .insertInto('groups')
      .values({...input, id: groupId, requestHash, inviteCode: generateInviteCode(), createdAt})
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedGroup) {
      await insertMember(transaction, {groupId, userId}, createdAt);
    } else {
      assertSameRequest(await requireGroupRecord(transaction, groupId, userId), requestHash);
    }
  });
  return getGroup(context, userId, groupId);
}

export async function joinGroupByCode(
  context: ServiceContext,
  userId: string,
  inviteCode: string,
): Promise<Group> {
  // The attempt counts until the code proves right, so parallel guesses cannot pass the limit.
  const rateLimiter = context.rateLimiters.wrongInviteCodesPerUser;
  await consumeRateLimit(rateLimiter, userId, 'INVITE_CODE_LIMIT');

  const groupId = await context.database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, userId);
    const group = await transaction
      .selectFrom('groups')
      .select('id')
      .where('inviteCode', '=', inviteCode)
      .forUpdate()
      .executeTakeFirst();
    if (!group) {
      throw new ApiError('WRONG_INVITE_CODE', 'inviteCode matches no group');
    }
    await insertMember(transaction, {groupId: group.id, userId}, context.clock.getTimestamp());
    return group.id;
  });
  await rateLimiter.reward(userId);
  return getGroup(context, userId, groupId);
}
