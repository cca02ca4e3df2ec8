import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';

/** The admin is by definition the earliest member, so succession needs no write. */
export function buildAdminId(groupIdColumn: string): RawBuilder<string> {
  return sql`(
    SELECT user_id FROM group_members WHERE group_id = ${sql.ref(groupIdColumn)}
    ORDER BY sequence_number LIMIT 1
  )`;
}

export function buildIsMember(groupIdColumn: string, userId: string): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM group_members WHERE group_id = ${sql.ref(groupIdColumn)} AND user_id = ${userId}
  )`;
}

export function buildGroupNotFoundError(groupId: string): ApiError {
  return new ApiError('NOT_FOUND', `Group ${groupId} does not exist`);
}

/** Serializes changes to the members, the invite code and the feed of `groupId`. */
export async function lockGroup(transaction: Database, groupId: string): Promise<void> {
  await transaction
    .selectFrom('groups')
    .select('id')
    .where('id', '=', groupId)
    .forUpdate()
    .execute();
}

export function getGroupAccess(
  database: Database,
  groupId: string,
  userId: string,
): Promise<{adminId: string; isMember: boolean}> {
  return database
    .selectFrom('groups')
    .select([
      buildAdminId('groups.id').as('adminId'),
      buildIsMember('groups.id', userId).as('isMember'),
    ])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(() => buildGroupNotFoundError(groupId));
}

export async function assertGroupMember(
  database: Database,
  groupId: string,
  userId: string,
): Promise<void> {
  const {isMember} = await getGroupAccess(database, groupId, userId);
  if (!isMember) {
    throw new ApiError('NOT_GROUP_MEMBER', `User ${userId} is not a member of group ${groupId}`);
  }
}

export async function assertGroupAdmin(
  database: Database,
  groupId: string,
  userId: string,
): Promise<void> {
  const {adminId} = await getGroupAccess(database, groupId, userId);
  if (adminId !== userId) {
    throw new ApiError('NOT_GROUP_ADMIN', `User ${userId} is not the admin of group ${groupId}`);
  }
}
