import {act, screen, waitFor} from '@testing-library/react-native';
import {
  buildJoinedGroup,
  buildPost,
  GROUP_ID,
  POST_ID,
} from '../../../dev/testing/communityBuilders';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {BUYER, SELLER, STORE_ID} from '../../../dev/testing/renderApp';
import {FEED_ROUTE, renderPostScreen} from '../../../dev/testing/renderPostScreen';

const COMMENT_ROUTE = `POST /posts/${POST_ID}/comments`;
const PHOTO_URLS = ['https://api.invalid/media/1.jpg', 'https://api.invalid/media/2.jpg'];
const OFFER = {
  id: 'offer-1',
  storeId: STORE_ID,
  kind: 'percent',
  value: 10,
  minOrderMinor: 0,
  expiresAt: '2027-03-17T18:29:59.999Z',
  active: true,
};

describe('the composer', () => {
  async function renderComposer(routes = {}) {
    const app = await renderPostScreen('PostComposer', {}, SELLER, {
      'GET /me/groups': buildPage([buildJoinedGroup()]),
      'POST /media': {url: PHOTO_URLS[0]},
      'POST /posts': buildPost(),
      ...routes,
    });
    await app.fillField('Message', 'Draft text');
    return {
      ...app,
      addPhoto: async () => {
        await app.pressButton('Add photo');
        await app.pressButton(/Choose from gallery/);
      },
      publishPost: async (buttonName = 'Post') => {
        await app.pressButton(buttonName);
        await screen.findByText('Your post is published.');
      },
    };
  }

  test.each([
    ['% off', '१० %', {kind: 'percent', value: 10}],
    ['₹ off', 'Rs 49.50', {kind: 'flat', value: 4950}],
  ])(
    '"%s" with "%s" sends an offer until the end of its last day',
    async (type, text, expectedTerms) => {
      const {input, fillField, publishPost, getBodies} = await renderComposer();
      await input.press(screen.getByText(type));
      await fillField('Discount', text);
      await fillField('Minimum order', '1,000');

      await publishPost();

      expect(getBodies('POST /posts')[0].offer).toEqual({
        ...expectedTerms,
        minOrderMinor: 100_000,
        expiresAt: '2027-03-17T18:29:59.999Z',
      });
    },
  );

  test('a percentage over 100 shows an error at the field', async () => {
    const {input, fillField, pressButton} = await renderComposer();
    await input.press(screen.getByText('% off'));
    await fillField('Discount', '101');

    await pressButton('Post');

    expect(await screen.findByText('Enter a whole percentage from 1 to 100.')).toBeVisible();
  });

  test('the target can be changed to a group', async () => {
    const {input, pressButton, publishPost, getBodies} = await renderComposer();
    await pressButton(/Post to/);
    await input.press(screen.getByText('Test Society'));

    await publishPost();

    expect(getBodies('POST /posts')).toMatchObject([{groupId: GROUP_ID, storeId: null}]);
  });

  test('after a failed upload and a restart, only the remaining photo is uploaded', async () => {
    const responses = [{url: PHOTO_URLS[0]}, NETWORK_FAILURE, {url: PHOTO_URLS[1]}];
    const app = await renderComposer({'POST /media': () => responses.shift()});
    await app.addPhoto();
    await app.addPhoto();
    await app.pressButton('Post');
    await screen.findByText(/Couldn't reach GalliHaat/);

    await app.restartApp();
    await app.publishPost();

    expect(app.getBodies('POST /posts')).toMatchObject([
      {text: 'Draft text', photoUrls: PHOTO_URLS},
    ]);
  });

  test('after a timeout and a restart, the same request is sent again before any edit', async () => {
    const {api, pressButton, publishPost, restartApp, getBodies} = await renderComposer({
      'POST /posts': NETWORK_FAILURE,
    });
    await pressButton('Post');
    await screen.findByText(/couldn't confirm that this post/);
    api.routes['POST /posts'] = buildPost();

    await restartApp();
    expect(screen.queryByLabelText('Message')).toBeNull();
    await publishPost('Try again');

    const [firstBody, secondBody] = getBodies('POST /posts');
    expect(secondBody).toEqual(firstBody);
  });

  test("a refusal returns to the draft with the server's message", async () => {
    const {pressButton} = await renderComposer({
      'POST /posts': buildErrorResponse(409, 'OFFER_LIMIT', 'End one first.'),
    });

    await pressButton('Post');

    expect(await screen.findByText('End one first.')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Draft text');
  });

  test('a photo that the server no longer has is uploaded again', async () => {
    const responses = [buildErrorResponse(400, 'INVALID_PHOTO_URL'), buildPost()];
    const app = await renderComposer({'POST /posts': () => responses.shift()});
    await app.addPhoto();
    await app.pressButton('Post');
    await screen.findByText('INVALID_PHOTO_URL');

    await app.publishPost();

    expect(app.getBodies('POST /media')).toHaveLength(2);
  });

  test('a published post leaves no draft and no photo file', async () => {
    const {device, addPhoto, publishPost, restartApp} = await renderComposer();
    await addPhoto();

    await publishPost();
    await restartApp();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(device.persistedFileUris.size).toBe(0);
  });

  test('posting is disabled offline', async () => {
    const {device} = await renderComposer();

    act(() => device.setOnline(false));

    expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
  });
});

describe("a store's feed", () => {
  function renderFeed(user, post, routes = {}) {
    return renderPostScreen('StoreFeed', {storeId: STORE_ID}, user, {
      [FEED_ROUTE]: buildPage([post]),
      ...routes,
    });
  }

  test('the viewer opens at the pressed photo and moves to the previous one', async () => {
    const {pressButton} = await renderFeed(BUYER, buildPost({photoUrls: PHOTO_URLS}));
    await pressButton('Photo 2 of 2');
    expect(screen.getByText('Photo 2 of 2')).toBeVisible();

    await pressButton('Previous photo');

    expect(screen.getByText('Photo 1 of 2')).toBeVisible();
  });

  test('the seller ends an offer after confirming', async () => {
    const {api, pressButton} = await renderFeed(SELLER, buildPost({offer: OFFER}), {
      'POST /offers/offer-1/end': {},
    });
    await pressButton('Post options');
    await pressButton(/End offer/);
    api.routes[FEED_ROUTE] = buildPage([buildPost({offer: {...OFFER, active: false}})]);

    await pressButton('End offer');

    expect(await screen.findByText('This offer has ended')).toBeVisible();
  });

  test('a failed deletion keeps its sheet open with the error', async () => {
    const {pressButton} = await renderFeed(SELLER, buildPost({canDelete: true}));
    await pressButton('Post options');
    await pressButton(/Delete post/);

    await pressButton('Delete');

    expect(await screen.findByText(/Couldn't reach GalliHaat/)).toBeVisible();
  });

  test('a report carries its reason and note', async () => {
    const {input, pressButton, fillField, getBodies} = await renderFeed(BUYER, buildPost(), {
      'POST /reports': {},
    });
    await pressButton('Post options');
    await pressButton(/Report post/);
    await input.press(screen.getByText('Fraud'));
    await fillField('Details (optional)', 'Fake prices');

    await pressButton('Send report');

    await screen.findByText(/We will look into your report/);
    expect(getBodies('POST /reports')).toEqual([
      {targetType: 'post', targetId: POST_ID, reason: 'fraud', note: 'Fake prices'},
    ]);
  });

  test('blocking the author removes their posts from the screen', async () => {
    const {api, pressButton} = await renderFeed(BUYER, buildPost(), {
      [`PUT /me/blocks/${SELLER.id}`]: {},
    });
    await pressButton('Post options');
    await pressButton(/Block Test Kirana/);
    api.routes[FEED_ROUTE] = buildPage([]);

    await pressButton('Block');

    expect(await screen.findByText('No posts from this store to show.')).toBeVisible();
  });

  test('its owner returns to Home when the operator removes the store', async () => {
    const {api, socketServer} = await renderFeed(SELLER, buildPost());
    await act(async () => socketServer.acceptHandshake());
    api.routes['GET /me'] = {...SELLER, storeId: null, storeName: null};

    await act(async () => {
      socketServer.dropConnection();
      socketServer.acceptHandshake();
    });

    await screen.findAllByText('Home');
    expect(screen.queryByText('Fresh stock')).toBeNull();
  });
});

test("blocking a post's author leaves its detail screen", async () => {
  const {pressButton} = await renderPostScreen('PostDetail', {postId: POST_ID}, BUYER, {
    [`GET /posts/${POST_ID}`]: buildPost(),
    [`PUT /me/blocks/${SELLER.id}`]: {},
  });
  await pressButton('Post options');
  await pressButton(/Block Test Kirana/);

  await pressButton('Block');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a comment that timed out is sent again with the same id', async () => {
  const {pressButton, fillField, getBodies} = await renderPostScreen(
    'PostDetail',
    {postId: POST_ID},
    BUYER,
    {
      [`GET /posts/${POST_ID}`]: buildPost(),
      [`GET /posts/${POST_ID}/comments`]: buildPage([buildPost({text: 'Earlier comment'})]),
    },
  );
  await fillField('Write a comment', 'Do you deliver?');
  await pressButton('Send comment');

  await pressButton('Try again');

  await waitFor(() => expect(getBodies(COMMENT_ROUTE)).toHaveLength(2));
  expect(getBodies(COMMENT_ROUTE)[1]).toEqual({
    id: getBodies(COMMENT_ROUTE)[0].id,
    text: 'Do you deliver?',
  });
});

test('unblocking removes the user from the blocked list', async () => {
  const {api, pressButton} = await renderPostScreen('BlockedUsers', undefined, BUYER, {
    'GET /me/blocks': buildPage([{userId: SELLER.id, name: 'Ramesh', storeName: null}]),
    [`DELETE /me/blocks/${SELLER.id}`]: () => {
      api.routes['GET /me/blocks'] = buildPage([]);
    },
  });

  await pressButton('Unblock Ramesh');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});
