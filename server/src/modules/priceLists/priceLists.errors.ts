export const PRICE_LIST_ERROR_STATUSES = {};
