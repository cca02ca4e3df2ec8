/** An order action can also write a ledger entry, a customer or an auto-added item. */
export const ORDER_ACTION_TAGS = [
  'Order',
  'Dashboard',
  'Badge',
  'Balance',
  'Customer',
  'LedgerEntry',
  'Item',
] as const;
