import {z} from 'zod';
import {storeCategorySchema} from './categories';
import {latitudeSchema, longitudeSchema} from './geo';
import {mediaUrlSchema} from './media';
import {offerSchema} from './offer';
import {openingHoursSchema} from './openingHours';
import {pageQuerySchema} from './pagination';
import {buildQueryNumberSchema, idSchema, timestampSchema} from './primitives';
import {buildTextSchema, searchQuerySchema} from './text';
import {withMessage} from './validation';

export const SEARCH_RADII_KM = [1, 3, 5, 10] as const;
export const MAX_RADIUS_KM = 20;

export const storeParamsSchema = z.object({storeId: idSchema});

export const upiIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9._-]{2,100}@[a-z][a-z0-9.]{1,49}$/, withMessage('invalidUpiId'));

export const createStoreSchema = z.object({
  name: buildTextSchema(3, 60),
  category: storeCategorySchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  deliveryRadiusKm: z.number().min(0).max(MAX_RADIUS_KM),
  hours: openingHoursSchema,
  creditAllowed: z.boolean(),
  upiId: upiIdSchema.nullish(),
  photoUrl: mediaUrlSchema.nullish(),
  shipsByCourier: z.boolean().optional(),
});
export type CreateStoreInput = z.infer<typeof createStoreSchema>;

export const updateStoreSchema = createStoreSchema.extend({isOpen: z.boolean()}).partial();
export type UpdateStoreInput = z.infer<typeof updateStoreSchema>;

export const storeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  category: storeCategorySchema,
  photoUrl: mediaUrlSchema.nullable(),
  lat: z.number(),
  lng: z.number(),
  deliveryRadiusKm: z.number(),
  /** Only the owner receives it. */
  upiId: z.string().nullish(),
  hours: openingHoursSchema,
  creditAllowed: z.boolean(),
  shipsByCourier: z.boolean(),
  isOpen: z.boolean(),
  isOpenNow: z.boolean(),
  /** The start of the next opening period, while the store is outside its hours and `isOpen`. */
  nextOpensAt: timestampSchema.nullable(),
  /** The offers that are valid now. */
  offers: z.array(offerSchema),
  shareUrl: z.string(),
  createdAt: timestampSchema,
});
export type Store = z.infer<typeof storeSchema>;

/** The query of a list of things around a point. */
export const searchAreaSchema = z.object({
  lat: buildQueryNumberSchema(latitudeSchema),
  lng: buildQueryNumberSchema(longitudeSchema),
  radiusKm: buildQueryNumberSchema(z.number().min(0).max(MAX_RADIUS_KM)),
});
export type SearchArea = z.infer<typeof searchAreaSchema>;

const nearbyStoreFilterSchema = searchAreaSchema.extend({
  category: storeCategorySchema.optional(),
  query: searchQuerySchema.optional(),
});
export type NearbyStoreFilter = z.infer<typeof nearbyStoreFilterSchema>;

export const nearbyStoreQuerySchema = nearbyStoreFilterSchema.extend(pageQuerySchema.shape);
export type NearbyStoreQuery = z.infer<typeof nearbyStoreQuerySchema>;

export const nearbyStoreSchema = storeSchema.extend({
  distanceKm: z.number(),
  isDeliveryAvailable: z.boolean(),
});
export type NearbyStore = z.infer<typeof nearbyStoreSchema>;

/** A radius of 0 means pickup only, even for a buyer who chose the same locality as the store. */
export function isWithinDeliveryRadius(
  {deliveryRadiusKm}: Pick<Store, 'deliveryRadiusKm'>,
  distanceKm: number,
): boolean {
  return deliveryRadiusKm > 0 && distanceKm <= deliveryRadiusKm;
}
