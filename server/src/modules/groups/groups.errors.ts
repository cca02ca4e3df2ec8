export const GROUP_ERROR_STATUSES = {};
