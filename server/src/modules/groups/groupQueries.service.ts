import {calculateDistanceKm} from '@gallihaat/models/geo';
import {
  GROUP_DISCOVERY_RADIUS_KM,
  isJoinedGroup,
  type Group,
  type GroupOrigin,
  type NearbyGroupQuery,
  type OwnGroupQuery,
} from '@gallihaat/models/group';
import type {Page} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database, Row, Tables} from '../../database/database';
import {buildDistanceKm, buildRadiusFilter} from '../../geo/distance';
import {buildPage, decodeCursor} from '../../http/pagination';
import {decodeSequenceCursor, getSequenceKey} from '../../http/sequenceCursor';
import type {Settings} from '../../settings';
import {buildAdminId, buildGroupNotFoundError, buildIsMember} from './groupAccess.service';
import {getInviteUrl} from './invites.service';

const nearbyKeySchema = z.tuple([z.int32().nonnegative(), idSchema]);

interface GroupRecord extends Row<'groups'> {
  adminId: string;
  isMember: boolean;
  hasRequested: boolean;
  joinRequestCount: number;
  viewerId: string;
  viewerLat: number | null;
  viewerLng: number | null;
}

function selectGroupRecords(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'groups' | 'users', GroupRecord> {
  const joinRequests = sql`FROM group_join_requests WHERE group_id = groups.id`;
  return database
    .selectFrom('groups')
    .innerJoin('users', join => join.on('users.id', '=', viewerId))
    .selectAll('groups')
    .select([
      buildAdminId('groups.id').as('adminId'),
      buildIsMember('groups.id', viewerId).as('isMember'),
      sql<boolean>`EXISTS (SELECT ${joinRequests} AND user_id = ${viewerId})`.as('hasRequested'),
      sql<number>`(SELECT count(*) ${joinRequests})`.as('joinRequestCount'),
      'users.id as viewerId',
      'users.lat as viewerLat',
      'users.lng as viewerLng',
    ]);
}

function mapGroup(settings: Settings, record: GroupRecord, origin: GroupOrigin): Group {
  const {lat = record.viewerLat, lng = record.viewerLng} = origin;
  const publicFields = {
    id: record.id,
    name: record.name,
    description: record.description,
    memberCount: record.memberCount,
    distanceKm: lat === null || lng === null ? null : calculateDistanceKm({lat, lng}, record),
  };
  if (!record.isMember) {
    return {...publicFields, membership: record.hasRequested ? 'requested' : 'none'};
  }
  const isAdmin = record.adminId === record.viewerId;
  return {
    ...publicFields,
    membership: isAdmin ? 'admin' : 'member',
    adminId: record.adminId,
    lat: record.lat,
    lng: record.lng,
    inviteCode: record.inviteCode,
    inviteUrl: getInviteUrl(settings, record.inviteCode),
    joinRequestCount: isAdmin ? record.joinRequestCount : 0,
  };
}

export function requireGroupRecord(
  database: Database,
  groupId: string,
  viewerId: string,
): Promise<GroupRecord> {
  return selectGroupRecords(database, viewerId)
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow(() => buildGroupNotFoundError(groupId));
}

export async function getGroup(
  {database, settings}: ServiceContext,
  viewerId: string,
  groupId: string,
  origin: GroupOrigin = {},
): Promise<Group> {
  const group = mapGroup(settings, await requireGroupRecord(database, groupId, viewerId), origin);
  if (!isJoinedGroup(group)) {
    return group;
  }
  const members = await database
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .orderBy('sequenceNumber')
    .execute();
  return {...group, memberIds: members.map(member => member.userId)};
}

/** Most recently joined first. */
export async function listOwnGroups(
  {database, settings}: ServiceContext,
  viewerId: string,
  {cursor, limit, ...origin}: OwnGroupQuery,
): Promise<Page<Group>> {
  const lastSequenceNumber = decodeSequenceCursor(cursor) ?? Number.MAX_SAFE_INTEGER;
  const records = await selectGroupRecords(database, viewerId)
    .innerJoin('groupMembers as membership', 'membership.groupId', 'groups.id')
    .select('membership.sequenceNumber')
    .where('membership.userId', '=', viewerId)
    .where('membership.sequenceNumber', '<', lastSequenceNumber)
    .orderBy('membership.sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(records, limit, getSequenceKey, record => mapGroup(settings, record, origin));
}

/** Nearest first, including the viewer's own groups. */
export async function listNearbyGroups(
  {database, settings}: ServiceContext,
  viewerId: string,
  {cursor, limit, ...origin}: NearbyGroupQuery,
): Promise<Page<Group>> {
  const cursorKey = decodeCursor(cursor, nearbyKeySchema);
  const distanceMetres = sql<number>`(${buildDistanceKm('groups', origin)} * 1000)::integer`;

  let query = selectGroupRecords(database, viewerId)
    .select(distanceMetres.as('distanceMetres'))
    .where(buildRadiusFilter('groups', origin, GROUP_DISCOVERY_RADIUS_KM))
    .orderBy('distanceMetres')
    .orderBy('groups.id')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where(sql<boolean>`(${distanceMetres}, groups.id) > (${sql.join(cursorKey)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    record => [record.distanceMetres, record.id],
    record => mapGroup(settings, record, origin),
  );
}
