export const ORDER_ERROR_STATUSES = {};
