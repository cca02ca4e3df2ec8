import {act, screen} from '@testing-library/react-native';
import {buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {renderApp, SELLER, STORE_ID} from '../../../dev/testing/renderApp';
import {buildDashboard, buildStore} from '../../../dev/testing/storeBuilders';

const DASHBOARD_ROUTE = `GET /stores/${STORE_ID}/dashboard`;
const STORE_ROUTE = `GET /stores/${STORE_ID}`;
const UPDATE_ROUTE = `PATCH /stores/${STORE_ID}`;

function renderDashboard(dashboard, routes = {}) {
  return renderApp({
    user: SELLER,
    routes: {
      [DASHBOARD_ROUTE]: dashboard,
      [STORE_ROUTE]: buildStore(),
      'GET /orders': buildPage([]),
      ...routes,
    },
  });
}

function buildDashboardWithSales(date) {
  const dailySales = buildDashboard().dailySales.map(day =>
    day.date === date ? {date, salesMinor: 123_450, orderCount: 3} : day,
  );
  return buildDashboard({hasSales: true, dailySales});
}

test('a new store sees the checklist in place of the chart', async () => {
  await renderDashboard(buildDashboard({hasItems: true}));

  expect(await screen.findByText('First steps · 25%')).toBeVisible();
  expect(screen.queryByText('Daily sales')).toBeNull();
});

test('the other requests start before the dashboard responds', async () => {
  const {api} = await renderDashboard(() => new Promise(() => {}));
  await screen.findByRole('heading', {name: 'Dashboard'});

  expect(api.getRequests(STORE_ROUTE)).toHaveLength(1);
  expect(api.getRequests('GET /orders')).toHaveLength(2);
});

test.each([
  [{placedOrderCount: 2}, {state: 'placed'}],
  [{refundDueCount: 1}, {payment: 'refund_due'}],
])('the banner for %j lists the orders with %j', async (counts, expectedParams) => {
  const {api, input} = await renderDashboard(buildDashboard(counts));

  await input.press(await screen.findByRole('button', {name: 'View'}));

  expect(api.getRequests('GET /orders').at(-1).params).toMatchObject(expectedParams);
});

test("pressing a bar shows that day's sales", async () => {
  const {input} = await renderDashboard(buildDashboardWithSales('2027-02-12'));
  await input.press(await screen.findByRole('radio', {name: '30 days'}));

  await input.press(screen.getByRole('radio', {name: '12 Feb: ₹1,234.50, 3 orders'}));

  expect(screen.getByText('₹1,234.50')).toBeVisible();
});

test('the arrow selects the previous day', async () => {
  const {input} = await renderDashboard(buildDashboardWithSales('2027-03-09'));

  await input.press(await screen.findByRole('button', {name: 'Previous day'}));

  expect(screen.getByText('Tue, 9 Mar · 3 orders')).toBeVisible();
});

test('a failed refetch shows an error beside the earlier totals', async () => {
  const {api, socketServer} = await renderDashboard(buildDashboard({dueMinor: 30_000}));
  await screen.findByText('₹300');
  api.routes[DASHBOARD_ROUTE] = NETWORK_FAILURE;

  await act(async () => socketServer.emitEvent('dashboard:tick', {storeId: STORE_ID}));

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
  expect(screen.getByText('₹300')).toBeVisible();
});

test('the two events of an order cause one refetch', async () => {
  const {api, socketServer} = await renderDashboard(buildDashboard());
  await screen.findByText(/^First steps ·/);
  api.routes[DASHBOARD_ROUTE] = jest.fn(() => buildDashboard());

  await act(async () => {
    socketServer.emitEvent('order:state', {action: 'place'});
    socketServer.emitEvent('dashboard:tick', {storeId: STORE_ID});
    await jest.advanceTimersByTimeAsync(1000);
  });

  expect(api.routes[DASHBOARD_ROUTE]).toHaveBeenCalledTimes(1);
});

test('a change between the first response and the socket connection is shown', async () => {
  const {api, socketServer} = await renderDashboard(buildDashboard({dueMinor: 30_000}));
  await screen.findByText('₹300');
  api.routes[DASHBOARD_ROUTE] = buildDashboard({dueMinor: 45_000});

  await act(async () => socketServer.acceptHandshake());

  expect(await screen.findByText('₹450')).toBeVisible();
});

test('the switch closes the store', async () => {
  let store = buildStore();
  const {input} = await renderDashboard(buildDashboard(), {
    [STORE_ROUTE]: () => store,
    [UPDATE_ROUTE]: ({body}) => {
      store = buildStore(body);
      return store;
    },
  });

  await input.press(await screen.findByRole('switch', {name: /Take orders/}));

  expect(await screen.findByText("Closed. Buyers can't order.")).toBeVisible();
});

test('the switch stays on when closing the store fails', async () => {
  const {input} = await renderDashboard(buildDashboard(), {[UPDATE_ROUTE]: NETWORK_FAILURE});

  await input.press(await screen.findByRole('switch', {name: /Take orders/}));

  expect(await screen.findByText(/^Couldn't reach GalliHaat/)).toBeVisible();
  expect(screen.getByRole('switch', {name: /Take orders/})).toBeChecked();
});
