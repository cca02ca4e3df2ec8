import {act, screen} from '@testing-library/react-native';
import {buildJoinedGroup, buildPost, GROUP_ID, POST_ID} from '../../dev/testing/communityBuilders';
import {CUSTOMER, CUSTOMER_PATH, CUSTOMERS_PATH} from '../../dev/testing/ledgerFixtures';
import {renderApp, SELLER} from '../../dev/testing/renderApp';
import {navigationRef, openScreen} from './navigationRef';

const ROUTES = {
  [`GET ${CUSTOMER_PATH}`]: {...CUSTOMER, duplicateCustomerId: 'customer-2'},
  [`GET ${CUSTOMERS_PATH}/customer-2`]: {...CUSTOMER, id: 'customer-2', buyerId: null},
  [`GET /groups/${GROUP_ID}`]: buildJoinedGroup(),
  [`GET /posts/${POST_ID}`]: buildPost({canDelete: true}),
};

test.each([
  {screenName: 'EditProfile', buttonNames: ['Save'], route: 'PATCH /me', response: SELLER},
  {
    screenName: 'CustomerLedger',
    params: {customerId: CUSTOMER.id},
    buttonNames: ['Send reminder'],
    route: 'POST /reminders',
    response: {buyerId: CUSTOMER.buyerId},
  },
  {
    screenName: 'CustomerLedger',
    params: {customerId: CUSTOMER.id},
    buttonNames: ['Merge', 'Merge khatas'],
    route: `POST ${CUSTOMER_PATH}/merge`,
    response: CUSTOMER,
  },
  {
    screenName: 'GroupDetail',
    params: {groupId: GROUP_ID},
    buttonNames: ['Group options', /Leave group/, 'Leave group'],
    route: `DELETE /groups/${GROUP_ID}/members/${SELLER.id}`,
  },
  {
    screenName: 'PostDetail',
    params: {postId: POST_ID},
    buttonNames: ['Post options', /Delete post/, 'Delete'],
    route: `DELETE /posts/${POST_ID}`,
  },
])(
  'a late response to $route keeps the screen that the user has since opened',
  async ({screenName, params, buttonNames, route, response}) => {
    let resolveResponse;
    const routes = {...ROUTES, [route]: () => new Promise(resolve => (resolveResponse = resolve))};
    const {input} = await renderApp({user: SELLER, screenName, params, routes});
    for (const name of buttonNames) {
      await input.press((await screen.findAllByRole('button', {name})).at(-1));
    }
    await act(async () => openScreen('Tabs'));
    await act(async () => openScreen('BlockedUsers'));

    await act(async () => {
      resolveResponse(response);
      await jest.advanceTimersByTimeAsync(1000);
    });

    expect(navigationRef.getCurrentRoute().name).toBe('BlockedUsers');
  },
);
