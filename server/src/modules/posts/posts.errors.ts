export const POST_ERROR_STATUSES = {};
