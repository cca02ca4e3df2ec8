import {act, screen} from '@testing-library/react-native';
import {createFakePlatformServices} from '../../../dev/fakes/fakePlatformServices';
import {
  buildJoinedGroup,
  buildPost,
  buildPublicGroup,
  GROUP_ID,
} from '../../../dev/testing/communityBuilders';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {BUYER, renderApp, SELLER, TEST_START_TIME} from '../../../dev/testing/renderApp';
import {navigationRef, openScreen} from '../../navigations/navigationRef';

const GROUP_PATH = `/groups/${GROUP_ID}`;
const NEIGHBOUR = {userId: SELLER.id, name: 'Imran', createdAt: TEST_START_TIME};

async function renderScreen(screenName, routes = {}, options = {}) {
  const app = await renderApp({
    screenName,
    params: {groupId: GROUP_ID},
    routes: {
      [`GET ${GROUP_PATH}`]: buildJoinedGroup(),
      [`GET ${GROUP_PATH}/posts`]: buildPage([buildPost({text: 'No water today'})]),
      ...routes,
    },
    ...options,
  });
  return {
    ...app,
    pressButton: async name =>
      app.input.press((await screen.findAllByRole('button', {name})).at(-1)),
  };
}

test('a user without groups first sees the nearby ones', async () => {
  await renderScreen(
    'Tabs',
    {'GET /me/groups': buildPage([]), 'GET /groups': buildPage([buildPublicGroup()])},
    {params: {screen: 'Groups'}},
  );

  expect(await screen.findByText('2 members · 450 m')).toBeVisible();
});

describe('creating a group', () => {
  test.each([
    [
      "the device's position",
      {status: 'success', coordinates: {lat: 19, lng: 73}},
      {lat: 19, lng: 73},
    ],
    [
      "the profile's location without the permission",
      {status: 'denied'},
      {lat: 18.5074, lng: 73.8077},
    ],
  ])('the location is %s', async (_description, locationResult, expectedCoordinates) => {
    const platformServices = createFakePlatformServices();
    platformServices.device.locationResult = locationResult;
    const {api, input, pressButton} = await renderScreen(
      'CreateGroup',
      {'POST /groups': buildJoinedGroup()},
      {platformServices},
    );
    await input.paste(screen.getByLabelText('Group name'), 'Test Society');

    await pressButton('Create group');

    await screen.findByText('No water today');
    expect(api.getRequests('POST /groups')[0].body).toMatchObject(expectedCoordinates);
  });

  test('a group that was created while the screen was covered opens on return', async () => {
    let resolveResponse;
    const {input, pressButton} = await renderScreen('CreateGroup', {
      'POST /groups': () => new Promise(resolve => (resolveResponse = resolve)),
    });
    await input.paste(screen.getByLabelText('Group name'), 'Test Society');
    await pressButton('Create group');
    await act(async () => openScreen('BlockedUsers'));
    await act(async () => {
      resolveResponse(buildJoinedGroup());
      await jest.advanceTimersByTimeAsync(1000);
    });

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('No water today')).toBeVisible();
  });

  test('after a timeout and a restart, the same request is sent again', async () => {
    const responses = [NETWORK_FAILURE, buildJoinedGroup()];
    const {api, input, pressButton, restartApp} = await renderScreen('CreateGroup', {
      'POST /groups': () => responses.shift(),
    });
    await input.paste(screen.getByLabelText('Group name'), 'Test Society');
    await pressButton('Create group');
    await screen.findByText(/couldn't confirm that this group/);

    await restartApp();
    await pressButton('Try again');

    await screen.findByText('No water today');
    const [firstRequest, secondRequest] = api.getRequests('POST /groups');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('joining', () => {
  test('a pasted invite message joins with its code and opens the feed', async () => {
    const {api, device, pressButton} = await renderScreen(
      'JoinGroup',
      {'POST /groups/join': buildJoinedGroup()},
      {params: {}},
    );
    device.clipboardText = 'Join us on GalliHaat: https://api.invalid/g/abcd2345';
    await pressButton('Paste');

    await pressButton('Join group');

    expect(await screen.findByText('No water today')).toBeVisible();
    expect(api.getRequests('POST /groups/join')[0].body).toEqual({inviteCode: 'ABCD2345'});
  });

  test("a wrong code shows the server's message and stays in the field", async () => {
    const {pressButton} = await renderScreen(
      'JoinGroup',
      {'POST /groups/join': buildErrorResponse(404, 'WRONG_INVITE_CODE', 'Wrong code.')},
      {params: {inviteCode: 'WXYZ6789'}},
    );

    await pressButton('Join group');

    expect(await screen.findByText('Wrong code.')).toBeVisible();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WXYZ6789');
  });

  test('a non-member asks the admin and can then withdraw', async () => {
    const {api, pressButton} = await renderScreen('GroupDetail', {
      [`GET ${GROUP_PATH}`]: buildPublicGroup(),
      [`POST ${GROUP_PATH}/join-requests`]: () => {
        api.routes[`GET ${GROUP_PATH}`] = buildPublicGroup({membership: 'requested'});
      },
    });

    await pressButton('Ask to join');

    expect(await screen.findByRole('button', {name: 'Withdraw request'})).toBeVisible();
  });

  test('an approved request leaves the list', async () => {
    const listRoute = `GET ${GROUP_PATH}/join-requests`;
    const {api, pressButton} = await renderScreen('JoinRequests', {
      [listRoute]: buildPage([NEIGHBOUR]),
      [`POST ${GROUP_PATH}/join-requests/${NEIGHBOUR.userId}/approve`]: () => {
        api.routes[listRoute] = buildPage([]);
      },
    });

    await pressButton('Add to group: Imran');

    expect(await screen.findByText('Nobody is waiting to join.')).toBeVisible();
  });
});

test('the shared invite has the link and the code', async () => {
  const {device, pressButton} = await renderScreen('GroupDetail');
  await pressButton('Invite');

  await pressButton('Share invite link');

  expect(device.shares[0].content.message).toBe(
    'Join "Test Society" on GalliHaat: https://api.invalid/g/ABCD2345\nInvite code: ABCD2345',
  );
});

describe('members', () => {
  const routes = {
    [`GET ${GROUP_PATH}/members`]: buildPage([NEIGHBOUR]),
    [`DELETE ${GROUP_PATH}/members/${NEIGHBOUR.userId}`]: {},
    [`DELETE ${GROUP_PATH}/members/${BUYER.id}`]: {},
  };

  test('the admin removes a member after confirming', async () => {
    const {pressButton} = await renderScreen('GroupMembers', routes);
    await pressButton('Remove Imran');

    await pressButton('Remove member');

    expect(await screen.findByText(/Member removed/)).toBeVisible();
  });

  test('an ordinary member has no remove button', async () => {
    const group = buildJoinedGroup({membership: 'member', adminId: 'another-user'});
    await renderScreen('GroupMembers', {...routes, [`GET ${GROUP_PATH}`]: group});

    await screen.findByText('Imran');

    expect(screen.queryByRole('button', {name: 'Remove Imran'})).toBeNull();
  });

  test.each([
    [{memberCount: 1}, /the group and all its posts will be deleted/],
    [{membership: 'admin'}, /joined first becomes the admin/],
  ])('leaving a group with %j warns of the consequence', async (fields, expectedText) => {
    const {pressButton} = await renderScreen('GroupDetail', {
      [`GET ${GROUP_PATH}`]: buildJoinedGroup(fields),
    });
    await pressButton('Group options');

    await pressButton(/Leave group/);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('leaving closes the feed', async () => {
    const {pressButton} = await renderScreen('GroupDetail', routes);
    await pressButton('Group options');
    await pressButton(/Leave group/);

    await pressButton('Leave group');

    await screen.findByText('You left the group.');
    expect(screen.queryByText('No water today')).toBeNull();
  });
});
