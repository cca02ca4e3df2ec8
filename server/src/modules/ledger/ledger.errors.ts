export const LEDGER_ERROR_STATUSES = {};
