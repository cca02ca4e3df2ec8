import type {GroupUser} from '@gallihaat/models/group';
import type {Page, PageQuery} from '@gallihaat/models/pagination';
import type {Database} from '../../database/database';
import {buildPage} from '../../http/pagination';
import {decodeSequenceCursor, getSequenceKey} from '../../http/sequenceCursor';
import {assertGroupAdmin, assertGroupMember} from './groupAccess.service';

async function listGroupUsers(
  database: Database,
  table: 'groupMembers' | 'groupJoinRequests',
  groupId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<GroupUser>> {
  const rows = await database
    .selectFrom(database.dynamic.table(table).as('entry'))
    .innerJoin('users', 'users.id', 'entry.userId')
    .select(['entry.userId', 'entry.sequenceNumber', 'entry.createdAt', 'users.name'])
    .where('entry.groupId', '=', groupId)
    .where('entry.sequenceNumber', '>', decodeSequenceCursor(cursor) ?? 0)
    .orderBy('entry.sequenceNumber')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, getSequenceKey, row => row);
}

/** In joining order, so the admin is first. */
export async function listMembers(
  database: Database,
  callerId: string,
  groupId: string,
  pageQuery: PageQuery,
): Promise<Page<GroupUser>> {
  await assertGroupMember(database, groupId, callerId);
  return listGroupUsers(database, 'groupMembers', groupId, pageQuery);
}

export async function listJoinRequests(
  database: Database,
  callerId: string,
  groupId: string,
  pageQuery: PageQuery,
): Promise<Page<GroupUser>> {
  await assertGroupAdmin(database, groupId, callerId);
  return listGroupUsers(database, 'groupJoinRequests', groupId, pageQuery);
}
