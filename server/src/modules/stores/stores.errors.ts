export const STORE_ERROR_STATUSES = {};
