import {z} from 'zod';
import {idSchema, timestampSchema} from './primitives';
import {noteSchema} from './text';

export const REPORT_TARGET_TYPES = ['post', 'comment', 'message', 'store', 'group'] as const;
export const REPORT_REASONS = ['spam', 'fraud', 'abuse', 'prohibited', 'other'] as const;

export const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createReportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  note: noteSchema.default(''),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;

export const reportSchema = createReportSchema.extend({id: idSchema, createdAt: timestampSchema});
export type ContentReport = z.infer<typeof reportSchema>;

export const blockParamsSchema = z.object({userId: idSchema});

export const blockedUserSchema = z.object({
  userId: idSchema,
  name: z.string(),
  storeName: z.string().nullable(),
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;
