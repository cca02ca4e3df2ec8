export const DELETION_ERROR_STATUSES = {};
