import {act, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {buildErrorResponse, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {buildOrderDetail} from '../../../dev/testing/orderResponses';
import {
  GET_ORDER,
  POST_PAYMENT,
  POST_TRANSITION,
  renderOrder,
} from '../../../dev/testing/renderOrder';

describe('a failed action', () => {
  test('is retried with the same requestId', async () => {
    const {api, pressButton, getBodies} = await renderOrder({role: 'seller'});
    api.routes[POST_TRANSITION] = NETWORK_FAILURE;

    await pressButton('Accept order');
    await pressButton('Try again');

    const [firstBody, secondBody] = getBodies(POST_TRANSITION);
    expect(firstBody.requestId).toBeDefined();
    expect(secondBody).toEqual({
      action: 'accept',
      requestId: firstBody.requestId,
    });
  });

  test('shows no error when only its response was lost', async () => {
    const {api, pressButton} = await renderOrder({role: 'seller'});
    api.routes[POST_TRANSITION] = NETWORK_FAILURE;
    api.routes[GET_ORDER] = buildOrderDetail({role: 'seller', state: 'accepted'});

    await pressButton('Accept order');
    await screen.findByRole('button', {name: 'Mark ready'});

    expect(screen.queryByText(/Couldn't reach/)).toBeNull();
  });

  test('is explained when the other party acted first', async () => {
    const {api, pressButton} = await renderOrder({role: 'seller'});
    api.routes[POST_TRANSITION] = buildErrorResponse(409, 'INVALID_ORDER_STATE', 'Too late.');
    api.routes[GET_ORDER] = buildOrderDetail({role: 'seller', state: 'cancelled'});

    await pressButton('Accept order');
    await screen.findByRole('heading', {name: 'Cancelled'});

    expect(screen.getByText('Too late.')).toBeOnTheScreen();
  });
});

describe.each([
  {route: POST_TRANSITION, openLabel: 'Change prices', submitLabel: 'Send prices'},
  {route: POST_PAYMENT, openLabel: 'Record payment', submitLabel: 'Save'},
])('the sheet of "$openLabel"', ({route, openLabel, submitLabel}) => {
  async function submitSheet({isApplied}) {
    const {api, pressButton} = await renderOrder({role: 'seller', state: 'priced'});
    const order = api.routes[GET_ORDER];
    api.routes[route] = ({body: {action, requestId}}) => {
      const event = {...order.events[0], action, requestId: isApplied ? requestId : null};
      api.routes[GET_ORDER] = {...order, events: [...order.events, event]};
      return NETWORK_FAILURE;
    };
    await pressButton(openLabel);
    await pressButton(submitLabel);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  test('closes when only its response was lost', async () => {
    await submitSheet({isApplied: true});

    expect(screen.queryByRole('button', {name: submitLabel})).toBeNull();
  });

  test('offers a retry when its request was not applied', async () => {
    await submitSheet({isApplied: false});

    expect(screen.getByRole('button', {name: 'Try again'})).toBeVisible();
  });
});

test('a refund names the excess that the seller saw', async () => {
  const {pressButton, getBodies} = await renderOrder({
    role: 'seller',
    paymentStatus: 'confirmed',
    paidMinor: 12_000,
    isRefundDue: true,
  });
  await pressButton('I have returned ₹20');

  await pressButton('I have returned ₹20');

  expect(getBodies(POST_PAYMENT)).toMatchObject([{action: 'refund', expectedDueMinor: -2000}]);
});

test.each([
  [0, ['accept']],
  [600, ['accept', 'mark_ready']],
])('a second tap %i ms after the next step appears sends %j', async (delayMs, expectedActions) => {
  const {api, pressButton, getBodies} = await renderOrder({role: 'seller'});
  const acceptedOrder = buildOrderDetail({role: 'seller', state: 'accepted'});
  Object.assign(api.routes, {[POST_TRANSITION]: acceptedOrder, [GET_ORDER]: acceptedOrder});
  await pressButton('Accept order');
  await screen.findByRole('button', {name: 'Mark ready'});
  await act(() => jest.advanceTimersByTimeAsync(delayMs));

  await pressButton('Mark ready');

  expect(getBodies(POST_TRANSITION).map(body => body.action)).toEqual(expectedActions);
});

test('an order that could not be refetched says so', async () => {
  const {api, socketServer} = await renderOrder({});
  api.routes[GET_ORDER] = NETWORK_FAILURE;

  await act(async () => socketServer.emitEvent('order:state', {action: 'reject'}));

  expect(await screen.findByText(/Couldn't reach/)).toBeVisible();
});

test('the payment sheet shows a claim that arrives while it is open', async () => {
  const {pressButton, changeOrder} = await renderOrder({role: 'seller', paymentMethod: 'upi'});
  await pressButton('Record payment');

  await changeOrder({paymentStatus: 'claimed', paidMinor: 10_000});

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(await sheet.findByLabelText('Marked as paid: ₹100')).toBeOnTheScreen();
});
