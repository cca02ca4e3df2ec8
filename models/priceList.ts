import {z} from 'zod';
import {unitSchema} from './units';

/** Columns further to the right are not read. */
export const MAX_IMPORT_COLUMN_COUNT = 100;

const columnIndexSchema = z.int().min(0).lt(MAX_IMPORT_COLUMN_COUNT);

export const columnMappingSchema = z
  .object({name: columnIndexSchema, price: columnIndexSchema, unit: columnIndexSchema.nullish()})
  .refine(({name, price, unit}) => new Set([name, price, unit]).size === 3);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** What the seller chose. The server detects whatever is absent. */
export interface ImportOptions {
  sheetIndex?: number;
  columnMapping?: ColumnMapping;
}

/** How a file was read. Also the `details` of an error that another sheet or column can resolve. */
export const fileLayoutSchema = z.object({
  /** The sheets that are not empty. A CSV file has one, with an empty name. */
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  columns: z.array(z.object({index: z.int(), header: z.string(), sample: z.string()})),
  columnMapping: z.object(columnMappingSchema.shape).partial(),
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

const skipReasonSchema = z.enum([
  'missing_name',
  'name_too_long',
  'invalid_name',
  'total_row',
  'missing_price',
  'zero_price',
  'invalid_price',
  'ambiguous_price',
  'price_too_large',
  'unknown_unit',
  'repeated_item',
  'conflicting_price',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const skippedRowSchema = z.object({
  /** As a spreadsheet program numbers it. */
  rowNumber: z.int(),
  reason: skipReasonSchema,
  name: z.string(),
  /** The text of the price or unit that was refused. */
  value: z.string().optional(),
  /** The imported row that names the same item. */
  firstRow: z.object({rowNumber: z.int(), priceMinor: z.int()}).optional(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const importRowSchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  priceMinor: z.int(),
  unit: unitSchema,
  /** Null when the store does not have the item yet. */
  currentPriceMinor: z.int().nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importPreviewSchema = z.object({
  layout: fileLayoutSchema,
  rows: z.array(importRowSchema),
  skippedRows: z.array(skippedRowSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importResultSchema = z.object({
  createdCount: z.int(),
  /** Items that the store already had, whether or not their price changed. */
  updatedCount: z.int(),
  skippedRows: z.array(skippedRowSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** `A` for index 0, `AA` for index 26. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
