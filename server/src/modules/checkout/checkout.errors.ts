export const CHECKOUT_ERROR_STATUSES = {};
