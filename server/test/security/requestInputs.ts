import {buildGroupInput, TEST_OFFER} from '../communityFixtures';
import {createTestImage} from '../imageFixtures';
import {TEST_LOCATION} from '../userFixtures';
import {STORE_INPUT} from './storeScenario';

const STORE = '/stores/:storeId';
const CUSTOMER = '/stores/:storeId/customers/:customerId';
const TRANSITIONS = '/orders/:orderId/transitions';

const SEARCH_AREA = {...TEST_LOCATION, radiusKm: 3, limit: 20};
const STORE_FIELDS = {
  ...STORE_INPUT,
  hours: [{weekday: 3, opensAt: '09:00', closesAt: '21:00'}],
  upiId: 'new@okbank',
  photoUrl: ':photoUrl',
};
const ITEM_FIELDS = {
  name: 'Home-made papad',
  priceMinor: 4000,
  unit: 'pack',
  category: 'snacks',
  inStock: true,
};
const PRICE_LIST_FORM = {
  file: 'Name,Price\nOnion,45\nHome-made pickle,80',
  fields: {sheetIndex: 0, columnMapping: {name: 0, price: 1}},
};
const CART = {
  storeId: ':storeId',
  lines: [
    {storeItemId: ':itemId', qty: 1, note: 'Small ones'},
    {globalProductId: ':productId', qty: 1, unit: 'kg'},
    {requestText: 'Home-made ghee', qty: 1, unit: 'l'},
  ],
};
const ORDER_FIELDS = {
  ...CART,
  id: ':newId',
  fulfilment: 'delivery',
  paymentMethod: 'khata',
  expectedTotalMinor: 10_000,
  address: '12 Test Lane',
};
const LINE_CHANGE = {
  id: ':lineId',
  unitPriceMinor: 15_000,
  qty: 2,
  name: 'Home-made dal',
  unit: 'pack',
  isUnavailable: false,
  addToCatalog: true,
};
const READY_ORDER = {orderId: ':readyOrderId'};
const CUSTOMER_FIELDS = {name: 'Asha', creditAllowed: true, creditLimitMinor: 50_000};
const MESSAGE_FIELDS = {id: ':newId', threadId: ':threadId'};
const POST_FIELDS = {id: ':newId', text: 'Fresh stock', photoUrls: [':photoUrl']};

function buildReport(targetType, targetId) {
  return {body: {targetType, targetId, reason: 'spam', note: 'Repeated'}};
}

/**
 * Valid input for each request of the access matrix that needs any. A string such as `:itemId` is a
 * placeholder for a value of the scenario or of the caller, and so is each path parameter.
 */
export const REQUEST_INPUTS = {
  'GET /s/:storeId': {query: {lang: 'mr'}},
  'POST /auth/otp/request': {body: {phone: ':phone'}},
  'POST /auth/otp/verify': {body: {phone: ':phone', code: ':oneTimeCode'}},
  'POST /auth/refresh': {body: {refreshToken: ':refreshToken'}},
  'POST /auth/logout': {body: {refreshToken: ':refreshToken'}},

  'PATCH /me': {
    body: {name: 'Asha', language: 'mr', ...TEST_LOCATION, locality: 'Kothrud', pushToken: 'new'},
  },
  'GET /me/groups': {query: TEST_LOCATION},
  'PUT /me/blocks/:userId': {params: {userId: ':applicantId'}},
  'DELETE /me/blocks/:userId': {params: {userId: ':applicantId'}},
  'POST /media': {file: await createTestImage().jpeg().toBuffer()},
  'GET /localities': {query: {query: 'Kothrud'}},
  'GET /localities/nearest': {query: TEST_LOCATION},
  'GET /products': {query: {query: 'onion', storeCategory: 'grocery'}},
  'GET /items': {query: {...SEARCH_AREA, query: 'onion'}},

  'GET /stores': {query: {...SEARCH_AREA, category: 'grocery', query: 'kirana'}},
  'POST /stores': {body: STORE_FIELDS},
  [`PATCH ${STORE}`]: {body: {...STORE_FIELDS, isOpen: true}},
  [`GET ${STORE}/exports/:dataset (customers)`]: {params: {dataset: 'customers'}},
  [`GET ${STORE}/exports/:dataset (ledger)`]: {params: {dataset: 'ledger'}},
  [`GET ${STORE}/exports/:dataset (orders)`]: {params: {dataset: 'orders'}},
  [`GET ${STORE}/exports/:dataset (items)`]: {params: {dataset: 'items'}},
  [`GET ${STORE}/products`]: {query: {query: 'onion'}},
  [`GET ${STORE}/items (search)`]: {query: {query: 'onion', inStock: true, autoAdded: false}},
  [`POST ${STORE}/items`]: {
    body: {...ITEM_FIELDS, photoUrl: ':photoUrl', globalProductId: ':productId'},
  },
  [`POST ${STORE}/items/batch`]: {body: {items: [ITEM_FIELDS]}},
  [`PATCH ${STORE}/items`]: {body: {items: [{id: ':itemId', priceMinor: 4500, inStock: true}]}},
  [`PATCH ${STORE}/items/:itemId`]: {body: {...ITEM_FIELDS, photoUrl: ':photoUrl'}},
  [`POST ${STORE}/items/import-preview`]: PRICE_LIST_FORM,
  [`POST ${STORE}/items/import`]: PRICE_LIST_FORM,
  [`POST ${STORE}/shopping-list-matches`]: {body: {text: '2 kg red onion\nhalf kg toor dal'}},

  'POST /orders/quote': {body: CART},
  'POST /orders': {body: {...ORDER_FIELDS, ...TEST_LOCATION}},
  'POST /orders (courier)': {body: {...ORDER_FIELDS, lines: [CART.lines[0]], pincode: '110001'}},
  'GET /orders (buyer)': {query: {role: 'buyer', storeId: ':storeId', state: 'priced,ready'}},
  'GET /orders (seller)': {query: {role: 'seller', storeId: ':storeId'}},
  [`POST ${TRANSITIONS} (set_prices)`]: {
    body: {action: 'set_prices', lines: [LINE_CHANGE], deliveryFeeMinor: 0},
  },
  [`POST ${TRANSITIONS} (confirm_prices)`]: {
    body: {action: 'confirm_prices', expectedTotalMinor: 24_000},
  },
  [`POST ${TRANSITIONS} (cancel)`]: {body: {action: 'cancel', requestId: ':newId'}},
  [`POST ${TRANSITIONS} (dispatch)`]: {
    params: READY_ORDER,
    body: {action: 'dispatch', courierName: 'DTDC', trackingRef: 'D123'},
  },
  [`POST ${TRANSITIONS} (complete)`]: {
    params: READY_ORDER,
    body: {action: 'complete', paidMinor: 4000, shouldChargeToLedger: true},
  },
  'POST /orders/:orderId/payment (confirm)': {
    params: READY_ORDER,
    body: {action: 'confirm', paidMinor: 10_000},
  },
  'POST /orders/:orderId/payment (change_method)': {
    body: {action: 'change_method', paymentMethod: 'cash'},
  },

  [`GET ${STORE}/customers (search)`]: {query: {query: 'private', sort: 'balance'}},
  [`POST ${STORE}/customers`]: {
    body: {...CUSTOMER_FIELDS, id: ':newId', phone: '+919876543210', openingBalanceMinor: 500},
  },
  [`PATCH ${CUSTOMER}`]: {body: CUSTOMER_FIELDS},
  [`POST ${CUSTOMER}/merge`]: {body: {sourceCustomerId: ':unregisteredCustomerId'}},
  [`GET ${CUSTOMER}/statement`]: {
    query: {startDate: '2027-03-01', endDate: '2027-03-31', includeNotes: true},
  },
  [`POST ${CUSTOMER}/ledger-entries`]: {
    body: {id: ':newId', type: 'adjustment', direction: 'decrease', amountMinor: 500, note: 'Fix'},
  },
  [`POST ${CUSTOMER}/ledger-entries/:entryId/reversal`]: {body: {id: ':newId'}},
  [`PUT ${CUSTOMER}/prices/:itemId`]: {body: {priceMinor: 9000}},
  [`DELETE ${CUSTOMER}/prices/:itemId`]: {params: {itemId: ':customPricedItemId'}},

  'POST /threads (as buyer)': {body: {storeId: ':storeId'}},
  'POST /threads (with buyerId)': {body: {storeId: ':storeId', buyerId: ':buyerId'}},
  'POST /threads/:threadId/read': {body: {sequenceNumber: 1}},
  'POST /proposals/:messageId': {body: {action: 'accept'}},
  'POST /reminders': {body: {id: ':newId', storeId: ':storeId', customerId: ':customerId'}},
  'EVENT message:send (text)': {body: {...MESSAGE_FIELDS, type: 'text', body: 'Namaste'}},
  'EVENT message:send (photo)': {body: {...MESSAGE_FIELDS, type: 'photo', body: ':photoUrl'}},
  'EVENT message:send (proposal)': {
    body: {...MESSAGE_FIELDS, type: 'proposal', storeItemId: ':itemId', proposedPriceMinor: 9000},
  },

  'GET /groups': {query: TEST_LOCATION},
  'POST /groups': {body: buildGroupInput({id: ':newId'})},
  'POST /groups/join': {body: {inviteCode: ':inviteCode'}},
  'POST /groups/join (code from before a removal)': {body: {inviteCode: ':previousInviteCode'}},
  'DELETE /groups/:groupId/members/:userId': {params: {userId: ':buyerId'}},
  'POST /groups/:groupId/join-requests/:userId/approve': {params: {userId: ':applicantId'}},
  'DELETE /groups/:groupId/join-requests/:userId': {params: {userId: ':applicantId'}},

  'POST /posts (store)': {body: {...POST_FIELDS, storeId: ':storeId', offer: TEST_OFFER}},
  'POST /posts (group)': {body: {...POST_FIELDS, groupId: ':groupId'}},
  'POST /posts (group, as the store)': {
    body: {...POST_FIELDS, storeId: ':storeId', groupId: ':groupId'},
  },
  'GET /posts/:postId (store)': {params: {postId: ':storePostId'}},
  'DELETE /posts/:postId (store)': {params: {postId: ':storePostId'}},
  'POST /posts/:postId/comments': {body: {id: ':newId', text: 'Thanks'}},
  'POST /reports (store)': buildReport('store', ':storeId'),
  'POST /reports (group)': buildReport('group', ':groupId'),
  'POST /reports (post)': buildReport('post', ':postId'),
  'POST /reports (comment)': buildReport('comment', ':commentId'),
  'POST /reports (message)': buildReport('message', ':messageId'),
};
