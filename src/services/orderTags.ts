import type {OrderEvent} from '@gallihaat/models/order';
import {LEDGER_TAGS} from './ledgerApi';

const ORDER_TAGS = ['Order', 'Dashboard', 'Badge'] as const;

type OrderActionTag = (typeof ORDER_TAGS | typeof LEDGER_TAGS)[number] | 'Item';

/** What an action can write besides its order. */
const SIDE_EFFECT_TAGS: Record<OrderEvent['action'], readonly OrderActionTag[]> = {
  place: ['Customer'],
  set_prices: ['Item'],
  accept: LEDGER_TAGS,
  confirm_prices: LEDGER_TAGS,
  complete: LEDGER_TAGS,
  mark_returned: LEDGER_TAGS,
  cancel: LEDGER_TAGS,
  charge_to_ledger: LEDGER_TAGS,
  mark_ready: [],
  dispatch: [],
  reject: [],
  claim: [],
  confirm: [],
  dispute: [],
  refund: [],
  change_method: [],
};

/** An invalidated list refetches its loaded items, so only the affected tags are listed. */
export function listOrderActionTags(action: OrderEvent['action']): OrderActionTag[] {
  return [...ORDER_TAGS, ...SIDE_EFFECT_TAGS[action]];
}
