import {AUTH_ERROR_STATUSES} from '../modules/auth/auth.errors';
import {CHAT_ERROR_STATUSES} from '../modules/chat/chat.errors';
import {CHECKOUT_ERROR_STATUSES} from '../modules/checkout/checkout.errors';
import {DELETION_ERROR_STATUSES} from '../modules/deletion/deletion.errors';
import {GROUP_ERROR_STATUSES} from '../modules/groups/groups.errors';
import {ITEM_ERROR_STATUSES} from '../modules/items/items.errors';
import {LEDGER_ERROR_STATUSES} from '../modules/ledger/ledger.errors';
import {MEDIA_ERROR_STATUSES} from '../modules/media/media.errors';
import {MODERATION_ERROR_STATUSES} from '../modules/moderation/moderation.errors';
import {ORDER_ERROR_STATUSES} from '../modules/orders/orders.errors';
import {POST_ERROR_STATUSES} from '../modules/posts/posts.errors';
import {PRICE_LIST_ERROR_STATUSES} from '../modules/priceLists/priceLists.errors';
import {SHOPPING_LIST_ERROR_STATUSES} from '../modules/shoppingLists/shoppingLists.errors';
import {STORE_ERROR_STATUSES} from '../modules/stores/stores.errors';

/** The HTTP status of each error code. Codes are part of the API and never change. */
export const ERROR_STATUSES = {
  INVALID_INPUT: 400,
  INVALID_CURSOR: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  ID_CONFLICT: 409,
  CONCURRENT_DELETION: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,
  ...AUTH_ERROR_STATUSES,
  ...CHAT_ERROR_STATUSES,
  ...CHECKOUT_ERROR_STATUSES,
  ...DELETION_ERROR_STATUSES,
  ...GROUP_ERROR_STATUSES,
  ...ITEM_ERROR_STATUSES,
  ...LEDGER_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...MODERATION_ERROR_STATUSES,
  ...ORDER_ERROR_STATUSES,
  ...POST_ERROR_STATUSES,
  ...PRICE_LIST_ERROR_STATUSES,
  ...SHOPPING_LIST_ERROR_STATUSES,
  ...STORE_ERROR_STATUSES,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;
