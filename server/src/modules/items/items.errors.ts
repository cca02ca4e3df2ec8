export const ITEM_ERROR_STATUSES = {};
