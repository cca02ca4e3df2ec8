import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from './geo';
import {languageSchema} from './language';
import {MAX_PERSON_NAME_LENGTH} from './limits';
import {idSchema, timestampSchema} from './primitives';
import {buildTextSchema} from './text';
import {withMessage} from './validation';

export const personNameSchema = buildTextSchema(1, MAX_PERSON_NAME_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  /** Empty until profile setup. */
  name: z.string(),
  language: languageSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locality: z.string(),
  pushToken: z.string().nullable(),
  isSmsAlertEnabled: z.boolean(),
  storeId: idSchema.nullable(),
  storeName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z
  .object({
    name: personNameSchema,
    language: languageSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    locality: buildTextSchema(0, 200),
    pushToken: buildTextSchema(1, 1000).nullable(),
    isSmsAlertEnabled: z.boolean(),
  })
  .partial()
  .refine(input => (input.lat === undefined) === (input.lng === undefined), {
    ...withMessage('incompleteCoordinates'),
    path: ['lat'],
  });
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
