export const CHAT_ERROR_STATUSES = {};
