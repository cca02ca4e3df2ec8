import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {FAKE_CAPTURE_DATA_URL} from '../../../dev/fakes/fakePlatformServices';
import {buildCatalogItem, ITEMS_PATH, ONION, TOMATO} from '../../../dev/testing/catalogFixtures';
import {buildErrorResponse, buildPage} from '../../../dev/testing/fakeApi';
import {renderApp, STORE_ID} from '../../../dev/testing/renderApp';
import {buildStore} from '../../../dev/testing/storeBuilders';

const SEND_BUTTON = {name: 'Send on WhatsApp'};
const STORE_WITH_PHOTO = buildStore({photoUrl: 'https://api.invalid/media/1.jpg'});

async function renderShareScreen({store = buildStore(), items = [ONION], itemIds, routes} = {}) {
  const app = await renderApp({
    screenName: 'ShareCatalog',
    params: {storeId: STORE_ID, itemIds},
    routes: {
      [`GET /stores/${STORE_ID}`]: store,
      [`GET ${ITEMS_PATH}`]: buildPage(items),
      ...routes,
    },
  });
  await screen.findByText(/^[1-9]\d* on the card/);
  return app;
}

describe('card', () => {
  test("shows the list price, not the buyer's custom price", async () => {
    await renderShareScreen({items: [{...ONION, resolvedPriceMinor: 3100, priceSource: 'custom'}]});

    expect(screen.getByText('₹40')).toBeOnTheScreen();
    expect(screen.queryByText(/₹31/)).toBeNull();
  });

  test('starts without items that are out of stock', async () => {
    await renderShareScreen({items: [ONION, {...TOMATO, inStock: false}]});

    expect(screen.queryByText('Tomato')).toBeNull();
  });

  test('starts with those of itemIds that still exist', async () => {
    await renderShareScreen({
      itemIds: [ONION.id, TOMATO.id],
      routes: {
        [`GET ${ITEMS_PATH}/${ONION.id}`]: buildErrorResponse(404, 'NOT_FOUND'),
        [`GET ${ITEMS_PATH}/${TOMATO.id}`]: TOMATO,
      },
    });

    expect(screen.getByText('Tomato')).toBeOnTheScreen();
    expect(screen.queryByText('Onion')).toBeNull();
  });

  test('holds at most 12 items', async () => {
    const items = Array.from({length: 13}, (_, index) => buildCatalogItem(index));
    await renderShareScreen({
      items,
      itemIds: items.map(item => item.id).reverse(),
      routes: Object.fromEntries(items.map(item => [`GET ${ITEMS_PATH}/${item.id}`, item])),
    });

    fireEvent.press(screen.getByText('12 on the card, up to 12'));

    expect(await screen.findByRole('checkbox', {name: /Item 0/})).toBeDisabled();
  });
});

describe('photos', () => {
  test('sharing waits until they have loaded', async () => {
    await renderShareScreen({store: STORE_WITH_PHOTO});
    expect(screen.queryByRole('button', SEND_BUTTON)).toBeNull();

    const photo = screen.UNSAFE_getAllByType(Image).find(image => image.props.onLoadEnd);
    fireEvent(photo, 'loadEnd');

    expect(screen.getByRole('button', SEND_BUTTON)).toBeEnabled();
  });

  test('a stalled photo stops blocking after 15 seconds', async () => {
    await renderShareScreen({store: STORE_WITH_PHOTO});

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole('button', SEND_BUTTON)).toBeEnabled();
  });
});

describe('sharing', () => {
  test.each([
    ['Send on WhatsApp', 'whatsapp'],
    ['WhatsApp Business', 'whatsapp_business'],
    ['Other apps', 'system'],
  ])('"%s" sends the image and the link to %s', async (name, target) => {
    const {device, input} = await renderShareScreen();

    await input.press(screen.getByRole('button', {name}));

    const message = expect.stringContaining(buildStore().shareUrl);
    expect(device.shares).toMatchObject([
      {target, content: {message, file: {dataUrl: FAKE_CAPTURE_DATA_URL}}},
    ]);
  });

  test.each([
    ['not_installed', /WhatsApp is not on this phone/],
    ['failed', /Couldn't share the card/],
  ])('the result %s is explained', async (shareResult, expectedText) => {
    const {device, input} = await renderShareScreen();
    device.shareResult = shareResult;

    await input.press(screen.getByRole('button', SEND_BUTTON));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a dismissed share shows no error', async () => {
    const {device, input} = await renderShareScreen();
    device.shareResult = 'dismissed';

    await input.press(screen.getByRole('button', SEND_BUTTON));

    expect(screen.queryByText(/Couldn't share/)).toBeNull();
  });

  test('a failed capture shares nothing', async () => {
    const {device, input, platformServices} = await renderShareScreen();
    platformServices.viewCapture.captureView = () => Promise.reject(new Error('Out of memory'));

    await input.press(screen.getByRole('button', SEND_BUTTON));

    expect(await screen.findByText(/Couldn't share the card/)).toBeOnTheScreen();
    expect(device.shares).toEqual([]);
  });
});

describe('deep links', () => {
  test('an invite link fills in its code', async () => {
    const {device} = await renderApp();

    await act(async () => device.openDeepLink('gallihaat://g/ABCD2345'));

    expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
  });

  test('a truncated link is explained', async () => {
    const {device} = await renderApp();

    await act(async () => device.openDeepLink('https://api.invalid/s/3f2b'));

    expect(await screen.findByText(/This link is incomplete/)).toBeOnTheScreen();
  });
});
