import {z} from 'zod';
import {calendarDateSchema} from './calendar';
import {storeCategorySchema} from './categories';
import {customerParamsSchema} from './customer';
import {mediaUrlSchema} from './media';
import {amountMinorSchema} from './money';
import {idSchema, timestampSchema} from './primitives';
import {noteSchema} from './text';
import {withMessage} from './validation';

export const MAX_STATEMENT_ENTRY_COUNT = 2000;

const ledgerDirectionSchema = z.enum(['increase', 'decrease']);
export type LedgerDirection = z.infer<typeof ledgerDirectionSchema>;

export interface BalanceChange {
  direction: LedgerDirection;
  amountMinor: number;
}

export function getSignedAmount({direction, amountMinor}: BalanceChange): number {
  return direction === 'increase' ? amountMinor : -amountMinor;
}

export function buildBalanceChange(signedAmountMinor: number): BalanceChange {
  return {
    direction: signedAmountMinor > 0 ? 'increase' : 'decrease',
    amountMinor: Math.abs(signedAmountMinor),
  };
}

type BalanceStatus = 'due' | 'advance' | 'settled';

export function getBalanceStatus(balanceMinor: number): BalanceStatus {
  if (balanceMinor === 0) {
    return 'settled';
  }
  return balanceMinor > 0 ? 'due' : 'advance';
}

const entryFieldsSchema = z.object({
  id: idSchema,
  amountMinor: amountMinorSchema,
  note: noteSchema.default(''),
});

export const createLedgerEntrySchema = z.discriminatedUnion('type', [
  entryFieldsSchema.extend({
    type: z.literal('credit'),
    direction: z.literal('increase').default('increase'),
  }),
  entryFieldsSchema.extend({
    type: z.literal('payment'),
    direction: z.literal('decrease').default('decrease'),
  }),
  entryFieldsSchema.extend({type: z.literal('adjustment'), direction: ledgerDirectionSchema}),
]);
export type CreateLedgerEntryRequest = z.input<typeof createLedgerEntrySchema>;
export type CreateLedgerEntryInput = z.infer<typeof createLedgerEntrySchema>;

export const ledgerEntryParamsSchema = customerParamsSchema.extend({entryId: idSchema});
export type LedgerEntryParams = z.infer<typeof ledgerEntryParamsSchema>;

/** `id` is the client-generated id of the reversing adjustment. */
export const reverseLedgerEntrySchema = z.object({id: idSchema});

export const ledgerEntrySchema = z.object({
  id: idSchema,
  storeId: idSchema,
  buyerId: idSchema.nullable(),
  customerId: idSchema,
  type: z.enum(['credit', 'payment', 'adjustment']),
  direction: ledgerDirectionSchema,
  source: z.enum(['manual', 'order', 'opening_balance', 'merge', 'reversal']),
  amountMinor: z.int(),
  runningBalanceMinor: z.int(),
  orderId: idSchema.nullable(),
  orderNumber: z.int().nullable(),
  /** Set on a reversal: the entry that it undoes. */
  reversedEntryId: idSchema.nullable(),
  isReversed: z.boolean(),
  note: z.string(),
  createdAt: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export type EntryKind = LedgerEntry['type'] | Exclude<LedgerEntry['source'], 'manual' | 'order'>;

/** Selects the label of an entry on the ledger screen, in a statement and in an export. */
export function getEntryKind({source, type}: Pick<LedgerEntry, 'source' | 'type'>): EntryKind {
  return source === 'manual' || source === 'order' ? type : source;
}

/** A merge adjustment is paired with one on an archived customer, so it cannot be reversed alone. */
export function isEntryReversible(entry: Pick<LedgerEntry, 'source' | 'isReversed'>): boolean {
  return !entry.isReversed && entry.source !== 'reversal' && entry.source !== 'merge';
}

/** Balances are summed by sign: one customer's advance does not reduce what another owes. */
export const balanceSummarySchema = z.object({dueMinor: z.int(), advanceMinor: z.int()});
export type BalanceSummary = z.infer<typeof balanceSummarySchema>;

export const storeBalanceSchema = z.object({
  storeId: idSchema,
  storeName: z.string(),
  storeCategory: storeCategorySchema,
  storePhotoUrl: mediaUrlSchema.nullable(),
  balanceMinor: z.int(),
  dueSince: timestampSchema.nullable(),
});
export type StoreBalance = z.infer<typeof storeBalanceSchema>;

export const statementQuerySchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    /** A statement goes to the customer, so the seller's notes are left out by default. */
    includeNotes: z.stringbool().default(false),
  })
  .refine(query => query.startDate <= query.endDate, withMessage('invalidDateRange'));
export type StatementQuery = z.infer<typeof statementQuerySchema>;
