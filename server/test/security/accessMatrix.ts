/** The columns of the table, in order. scenario.ts creates these users. */
export const CALLER_NAMES = [
  'anonymous',
  'stranger',
  'buyer',
  'otherSeller',
  'owner',
  'removedMember',
  'suspended',
  'deleted',
];

// The status that each caller gets. A socket event has the status of its error code, or 200.
// Text in parentheses tells apart several requests to one route; requestInputs.ts has their input.
const STATUS_TABLE = `
# ANO STR BUY OTH OWN REM SUS DEL
  200 200 200 200 200 200 200 200  GET /health
  200 200 200 200 200 200 200 200  GET /openapi.json
  200 200 200 200 200 200 200 200  GET /media/:fileName
  200 200 200 200 200 200 200 200  GET /s/:storeId
  200 200 200 200 200 200 200 200  GET /g/:inviteCode
  200 200 200 200 200 200 200 200  GET /privacy
  200 200 200 200 200 200 200 200  GET /terms
  200 200 200 200 200 200 200 200  GET /account-deletion
  200 200 200 200 200 200 200 200  GET /.well-known/assetlinks.json
  200 200 200 200 200 200 200 200  GET /.well-known/apple-app-site-association
  204 204 204 204 204 204 204 204  POST /auth/otp/request
  401 200 200 200 200 200 403 200  POST /auth/otp/verify
  401 200 200 200 200 200 401 401  POST /auth/refresh
  204 204 204 204 204 204 204 204  POST /auth/logout

# ANO STR BUY OTH OWN REM SUS DEL
  401 200 200 200 200 200 401 401  GET /me
  401 200 200 200 200 200 401 401  PATCH /me
  401 204 409 409 409 204 401 401  DELETE /me
  401 200 200 200 200 200 401 401  GET /me/deletion-preview
  401 200 200 200 200 200 401 401  GET /me/badges
  401 200 200 200 200 200 401 401  GET /me/balances
  401 200 200 200 200 200 401 401  GET /me/balance-summary
  401 200 200 200 200 200 401 401  GET /me/groups
  401 200 200 200 200 200 401 401  GET /me/blocks
  401 204 204 204 204 204 401 401  PUT /me/blocks/:userId
  401 204 204 204 204 204 401 401  DELETE /me/blocks/:userId
  401 201 201 201 201 201 401 401  POST /media
  401 200 200 200 200 200 401 401  GET /localities
  401 200 200 200 200 200 401 401  GET /localities/nearest
  401 200 200 200 200 200 401 401  GET /products
  401 200 200 200 200 200 401 401  GET /items

# ANO STR BUY OTH OWN REM SUS DEL
  401 200 200 200 200 200 401 401  GET /stores
  401 201 201 409 409 201 401 401  POST /stores
  401 200 200 200 200 200 401 401  GET /stores/:storeId
  401 403 403 403 200 403 401 401  PATCH /stores/:storeId
  401 403 403 403 409 403 401 401  DELETE /stores/:storeId
  401 403 403 403 200 403 401 401  GET /stores/:storeId/deletion-preview
  401 403 403 403 200 403 401 401  GET /stores/:storeId/dashboard
  401 403 403 403 200 403 401 401  GET /stores/:storeId/exports/:dataset (customers)
  401 403 403 403 200 403 401 401  GET /stores/:storeId/exports/:dataset (ledger)
  401 403 403 403 200 403 401 401  GET /stores/:storeId/exports/:dataset (orders)
  401 403 403 403 200 403 401 401  GET /stores/:storeId/exports/:dataset (items)
  401 403 403 403 200 403 401 401  GET /stores/:storeId/products
  401 200 200 200 200 200 401 401  GET /stores/:storeId/item-categories
  401 200 200 200 200 200 401 401  GET /stores/:storeId/items
  401 200 200 200 200 200 401 401  GET /stores/:storeId/items (search)
  401 200 200 200 200 200 401 401  GET /stores/:storeId/items/:itemId
  401 403 403 403 201 403 401 401  POST /stores/:storeId/items
  401 403 403 403 201 403 401 401  POST /stores/:storeId/items/batch
  401 403 403 403 200 403 401 401  PATCH /stores/:storeId/items
  401 403 403 403 200 403 401 401  PATCH /stores/:storeId/items/:itemId
  401 403 403 403 204 403 401 401  DELETE /stores/:storeId/items/:itemId
  401 403 403 403 200 403 401 401  POST /stores/:storeId/items/import-preview
  401 403 403 403 200 403 401 401  POST /stores/:storeId/items/import
  401 200 200 200 200 200 401 401  POST /stores/:storeId/shopping-list-matches

# ANO STR BUY OTH OWN REM SUS DEL
  401 200 200 200 403 200 401 401  POST /orders/quote
  401 201 201 201 403 201 401 401  POST /orders
  401 201 201 201 403 201 401 401  POST /orders (courier)
  401 200 200 200 200 200 401 401  GET /orders (buyer)
  401 200 200 200 200 200 401 401  GET /orders (seller)
  401 404 200 404 200 404 401 401  GET /orders/:orderId
  401 404 403 404 200 404 401 401  POST /orders/:orderId/transitions (set_prices)
  401 404 200 404 403 404 401 401  POST /orders/:orderId/transitions (confirm_prices)
  401 404 200 404 200 404 401 401  POST /orders/:orderId/transitions (cancel)
  401 404 403 404 200 404 401 401  POST /orders/:orderId/transitions (dispatch)
  401 404 403 404 200 404 401 401  POST /orders/:orderId/transitions (complete)
  401 404 403 404 200 404 401 401  POST /orders/:orderId/payment (confirm)
  401 404 200 404 403 404 401 401  POST /orders/:orderId/payment (change_method)

# ANO STR BUY OTH OWN REM SUS DEL
  401 403 403 403 200 403 401 401  GET /stores/:storeId/balance-summary
  401 403 403 403 200 403 401 401  GET /stores/:storeId/customers
  401 403 403 403 200 403 401 401  GET /stores/:storeId/customers (search)
  401 403 403 403 201 403 401 401  POST /stores/:storeId/customers
  401 403 403 403 200 403 401 401  GET /stores/:storeId/customers/:customerId
  401 403 403 403 200 403 401 401  PATCH /stores/:storeId/customers/:customerId
  401 403 403 403 200 403 401 401  POST /stores/:storeId/customers/:customerId/merge
  401 403 403 403 200 403 401 401  GET /stores/:storeId/customers/:customerId/statement
  401 403 403 403 200 403 401 401  GET /stores/:storeId/customers/:customerId/ledger-entries
  401 403 403 403 201 403 401 401  POST /stores/:storeId/customers/:customerId/ledger-entries
  401 403 403 403 201 403 401 401  POST /stores/:storeId/customers/:customerId/ledger-entries/:entryId/reversal
  401 403 403 403 200 403 401 401  GET /stores/:storeId/customers/:customerId/prices
  401 403 403 403 200 403 401 401  PUT /stores/:storeId/customers/:customerId/prices/:itemId
  401 403 403 403 200 403 401 401  DELETE /stores/:storeId/customers/:customerId/prices/:itemId

# ANO STR BUY OTH OWN REM SUS DEL
  401 200 200 200 200 200 401 401  GET /threads
  401 200 200 200 409 200 401 401  POST /threads (as buyer)
  401 403 200 403 200 403 401 401  POST /threads (with buyerId)
  401 404 200 404 200 404 401 401  GET /threads/:threadId
  401 404 200 404 200 404 401 401  GET /threads/:threadId/messages
  401 404 204 404 204 404 401 401  POST /threads/:threadId/read
  401 404 403 404 200 404 401 401  POST /proposals/:messageId
  401 403 403 403 200 403 401 401  POST /reminders
  401 404 200 404 200 404 401 401  EVENT message:send (text)
  401 404 200 404 200 404 401 401  EVENT message:send (photo)
  401 404 200 404 200 404 401 401  EVENT message:send (proposal)

# ANO STR BUY OTH OWN REM SUS DEL
  401 200 200 200 200 200 401 401  GET /groups
  401 201 201 201 201 201 401 401  POST /groups
  401 200 200 200 200 200 401 401  POST /groups/join
  401 404 404 404 404 404 401 401  POST /groups/join (code from before a removal)
  401 200 200 200 200 200 401 401  GET /groups/:groupId
  401 403 200 403 200 403 401 401  GET /groups/:groupId/members
  401 403 204 403 204 403 401 401  DELETE /groups/:groupId/members/:userId
  401 403 403 403 200 403 401 401  GET /groups/:groupId/join-requests
  401 200 200 200 200 200 401 401  POST /groups/:groupId/join-requests
  401 403 403 403 204 403 401 401  POST /groups/:groupId/join-requests/:userId/approve
  401 403 403 403 204 403 401 401  DELETE /groups/:groupId/join-requests/:userId

# ANO STR BUY OTH OWN REM SUS DEL
  401 200 200 200 200 200 401 401  GET /stores/:storeId/posts
  401 403 200 403 200 403 401 401  GET /groups/:groupId/posts
  401 403 403 403 201 403 401 401  POST /posts (store)
  401 403 201 403 201 403 401 401  POST /posts (group)
  401 403 403 403 201 403 401 401  POST /posts (group, as the store)
  401 200 200 200 200 200 401 401  GET /posts/:postId (store)
  401 404 200 404 200 404 401 401  GET /posts/:postId (group)
  401 403 403 403 204 403 401 401  DELETE /posts/:postId (store)
  401 404 403 404 204 404 401 401  DELETE /posts/:postId (group)
  401 403 403 403 200 403 401 401  POST /offers/:offerId/end
  401 404 200 404 200 404 401 401  GET /posts/:postId/comments
  401 404 201 404 201 404 401 401  POST /posts/:postId/comments
  401 404 204 404 204 404 401 401  DELETE /comments/:commentId
  401 201 201 201 409 201 401 401  POST /reports (store)
  401 201 201 201 409 201 401 401  POST /reports (group)
  401 404 201 404 409 404 401 401  POST /reports (post)
  401 404 409 404 201 404 401 401  POST /reports (comment)
  401 404 409 404 201 404 401 401  POST /reports (message)
`;

/** Maps the name of each request to `{callerName: status}`. */
export const ACCESS_MATRIX = Object.fromEntries(
  [...STATUS_TABLE.matchAll(/^ {2}([\d ]+) {2}(.+)$/gm)].map(([, statuses, requestName]) => [
    requestName,
    Object.fromEntries(
      statuses.split(' ').map((status, index) => [CALLER_NAMES[index], Number(status)]),
    ),
  ]),
);

export const REQUEST_NAMES = Object.keys(ACCESS_MATRIX);

/** The caller whose request gets furthest into the services. */
export function getPermittedCallerName(requestName) {
  const statuses = ACCESS_MATRIX[requestName];
  return statuses.owner >= 400 && statuses.buyer < 400 ? 'buyer' : 'owner';
}

/** `POST /posts` for `POST /posts (group)`. */
export function getRouteName(requestName) {
  return requestName.split(' ', 2).join(' ');
}
