import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from './geo';
import {inviteCodeSchema} from './inviteCode';
import {pageQuerySchema} from './pagination';
import {idSchema, timestampSchema} from './primitives';
import {searchAreaSchema} from './store';
import {buildTextSchema} from './text';

export const GROUP_DISCOVERY_RADIUS_KM = 5;

export const groupParamsSchema = z.object({groupId: idSchema});
export const groupUserParamsSchema = groupParamsSchema.extend({userId: idSchema});
export type GroupUserKey = z.infer<typeof groupUserParamsSchema>;

export const createGroupSchema = z.object({
  /** A client-generated id makes the request safe to retry. */
  id: idSchema.optional(),
  name: buildTextSchema(3, 50),
  description: buildTextSchema(0, 500),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type CreateGroupInput = z.infer<typeof createGroupSchema>;

export const joinGroupSchema = z.object({inviteCode: inviteCodeSchema});
export type JoinGroupInput = z.infer<typeof joinGroupSchema>;

const originSchema = searchAreaSchema.pick({lat: true, lng: true});

/** The point that `distanceKm` is measured from. It defaults to the caller's saved location. */
export const groupOriginSchema = originSchema.partial();
export type GroupOrigin = z.infer<typeof groupOriginSchema>;

export const ownGroupQuerySchema = pageQuerySchema.extend(groupOriginSchema.shape);
export type OwnGroupQuery = z.infer<typeof ownGroupQuerySchema>;

export const nearbyGroupQuerySchema = pageQuerySchema.extend(originSchema.shape);
export type NearbyGroupQuery = z.infer<typeof nearbyGroupQuerySchema>;

const publicGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  memberCount: z.int(),
  distanceKm: z.number().nullable(),
  membership: z.enum(['none', 'requested']),
});
/** A group as a non-member sees it. */
export type PublicGroup = z.infer<typeof publicGroupSchema>;

const joinedGroupSchema = publicGroupSchema.extend({
  membership: z.enum(['member', 'admin']),
  adminId: idSchema,
  lat: z.number(),
  lng: z.number(),
  /** In joining order. Lists omit it, so that a page does not grow with its groups. */
  memberIds: z.array(idSchema).optional(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  /** Always 0 for a member who is not the admin. */
  joinRequestCount: z.int(),
});
export type JoinedGroup = z.infer<typeof joinedGroupSchema>;

export const groupSchema = z.discriminatedUnion('membership', [
  publicGroupSchema,
  joinedGroupSchema,
]);
export type Group = z.infer<typeof groupSchema>;

export function isJoinedGroup(group: Group): group is JoinedGroup {
  return group.membership === 'member' || group.membership === 'admin';
}

/** A member, or a user who has asked to join. `createdAt` is when they joined or asked. */
export const groupUserSchema = z.object({
  userId: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
});
export type GroupUser = z.infer<typeof groupUserSchema>;
