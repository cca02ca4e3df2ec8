export const EXPORT_ERROR_STATUSES = {};
