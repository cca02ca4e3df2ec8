import {
  addCalendarDays,
  calendarDateSchema,
  getCalendarDate,
  getEndOfDay,
} from '@gallihaat/models/calendar';
import {amountFieldSchema} from '@gallihaat/models/money';
import {percentSchema, type CreateOfferInput} from '@gallihaat/models/offer';
import {postTextSchema} from '@gallihaat/models/post';
import {convertToLatinDigits} from '@gallihaat/models/text';
import {withMessage} from '@gallihaat/models/validation';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {LocalFile} from '../../platform/platformServices';
import {amountOrZeroFieldSchema} from '../../utils/fieldSchemas';

const DEFAULT_OFFER_DAY_COUNT = 7;

/** Reads `10`, `10 %` and `१०`. Returns null for anything but a whole number. */
function parsePercent(text: string): number | null {
  const digits = /^(\d+)\s*%?$/.exec(convertToLatinDigits(text).trim())?.[1];
  return digits === undefined ? null : Number(digits);
}

const offerConditionsSchema = z.object({
  minOrder: amountOrZeroFieldSchema,
  lastDate: calendarDateSchema,
});

/** Kind `none` outputs null and keeps the typed values, unvalidated, for a switch back. */
export const offerFormSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('none'),
      value: z.string(),
      minOrder: z.string(),
      lastDate: z.string(),
    }),
    offerConditionsSchema.extend({
      kind: z.literal('percent'),
      value: z.string().transform(parsePercent).pipe(percentSchema),
    }),
    offerConditionsSchema.extend({kind: z.literal('flat'), value: amountFieldSchema}),
  ])
  .transform((fields): CreateOfferInput | null =>
    fields.kind === 'none'
      ? null
      : {
          kind: fields.kind,
          value: fields.value,
          minOrderMinor: fields.minOrder,
          expiresAt: getEndOfDay(fields.lastDate),
        },
  );

const postPhotoSchema = z.object({
  file: z.custom<LocalFile>(),
  /** Set once `file` is uploaded, so that a retry uploads only the remaining photos. */
  url: z.string().optional(),
});
export type PostPhoto = z.infer<typeof postPhotoSchema>;

export const postFormSchema = z
  .object({
    /** Null selects the feed of the user's own store. */
    groupId: z.string().nullable(),
    text: postTextSchema,
    photos: z.array(postPhotoSchema),
    offer: offerFormSchema,
  })
  .refine(({text, photos, offer}) => text !== '' || photos.length > 0 || offer !== null, {
    path: ['text'],
    ...withMessage('required'),
  });
type PostFormValues = z.input<typeof postFormSchema>;
export type PostFormControl = Control<PostFormValues, unknown, z.output<typeof postFormSchema>>;

export function buildEmptyPostForm(groupId: string | null): PostFormValues {
  const today = getCalendarDate(new Date().toISOString());
  const lastDate = addCalendarDays(today, DEFAULT_OFFER_DAY_COUNT);
  return {groupId, text: '', photos: [], offer: {kind: 'none', value: '', minOrder: '', lastDate}};
}
