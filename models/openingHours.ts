import {z} from 'zod';
import {withMessage} from './validation';

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, withMessage('invalidTime'));

/** Sunday is 0. A `closesAt` at or before `opensAt` is on the next day. */
export const openingPeriodSchema = z.object({
  weekday: z.int().min(0).max(6),
  opensAt: timeOfDaySchema,
  closesAt: timeOfDaySchema,
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export const openingHoursSchema = z.array(openingPeriodSchema).max(28);
export type OpeningHours = z.infer<typeof openingHoursSchema>;
