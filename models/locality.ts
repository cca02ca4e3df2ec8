import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from './geo';
import {pageQuerySchema} from './pagination';
import {buildQueryNumberSchema} from './primitives';
import {searchQuerySchema} from './text';

/** The names are in the caller's language where a translation is known. */
export const localitySchema = z.object({
  name: z.string(),
  /** Equals `name` for a town or village. */
  city: z.string(),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Locality = z.infer<typeof localitySchema>;

export const localityQuerySchema = pageQuerySchema.extend({query: searchQuerySchema.optional()});
export type LocalityQuery = z.infer<typeof localityQuerySchema>;

export const nearestLocalityQuerySchema = z.object({
  lat: buildQueryNumberSchema(latitudeSchema),
  lng: buildQueryNumberSchema(longitudeSchema),
});

/** "Kothrud, Pune" for a neighbourhood and "Pune, Maharashtra" for a town. */
export function formatLocality({name, city, state}: Locality): string {
  const region = city === name ? state : city;
  return region === '' || region === name ? name : `${name}, ${region}`;
}
