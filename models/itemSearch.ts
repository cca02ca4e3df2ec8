import {z} from 'zod';
import {MAX_SEARCH_QUERY_LENGTH} from './limits';
import {pageQuerySchema} from './pagination';
import {searchAreaSchema} from './store';
import {storeItemSchema} from './storeItem';
import {buildTextSchema} from './text';

const nearbyItemFilterSchema = searchAreaSchema.extend({
  query: buildTextSchema(1, MAX_SEARCH_QUERY_LENGTH),
});
export type NearbyItemFilter = z.infer<typeof nearbyItemFilterSchema>;

export const nearbyItemQuerySchema = nearbyItemFilterSchema.extend(pageQuerySchema.shape);
export type NearbyItemQuery = z.infer<typeof nearbyItemQuerySchema>;

export const nearbyItemSchema = storeItemSchema.extend({
  storeName: z.string(),
  isStoreOpenNow: z.boolean(),
  distanceKm: z.number(),
});
export type NearbyItem = z.infer<typeof nearbyItemSchema>;
