const KB = 1024;
const MB = 1024 * KB;

export const MAX_JSON_BODY_BYTES = 100 * KB;
export const MAX_SOCKET_PAYLOAD_BYTES = 16 * KB;

export const MAX_IMAGE_BYTES = 500 * KB;
export const MAX_IMAGE_DIMENSION = 1280;

/** ₹1,00,00,000: the largest unit price, ledger amount and order total. */
export const MAX_AMOUNT_MINOR = 1_00_00_000 * 100;
export const MAX_ORDER_LINE_COUNT = 100;
export const MAX_QTY = 10_000;
export const MAX_STORE_ITEM_COUNT = 20_000;

export const MAX_PERSON_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_POST_LENGTH = 1000;
export const MAX_POST_PHOTO_COUNT = 5;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_SEARCH_QUERY_LENGTH = 120;

export const MAX_IMPORT_FILE_BYTES = 5 * MB;
export const MAX_IMPORT_UNPACKED_BYTES = 50 * MB;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
