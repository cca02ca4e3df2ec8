import {screen} from '@testing-library/react-native';
import {
  flushTimers,
  ITEMS_PATH,
  ONION,
  renderCatalog,
  UPDATE_ROUTE,
  updateOnion,
} from '../../../dev/testing/catalogFixtures';
import {buildErrorResponse, buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';

const CREATE_ROUTE = `POST ${ITEMS_PATH}`;
const DELETE_ROUTE = `DELETE ${ITEMS_PATH}/${ONION.id}`;
const PHOTO_URL = 'https://api.invalid/media/1.jpg';

async function pressButtons(input, ...names) {
  for (const name of names) {
    await input.press((await screen.findAllByRole('button', {name})).at(-1));
  }
}

describe('add sheet', () => {
  async function fillNewItem(routes) {
    const app = await renderCatalog({
      [CREATE_ROUTE]: ONION,
      'POST /media': {url: PHOTO_URL},
      ...routes,
    });
    await pressButtons(app.input, 'Add or update', 'Add item');
    await app.input.paste(screen.getByLabelText('Item name'), 'Chivda');
    await app.input.paste(screen.getByLabelText('Price'), '२५०');
    return app;
  }

  const attachPhoto = input => pressButtons(input, 'Add photo', 'Take a photo');

  test('a suggestion sets the name, unit and category', async () => {
    const product = {id: ONION.id, name: 'Poha chivda', category: 'snacks', defaultUnit: 'kg'};
    const {api, input} = await fillNewItem({'GET /products': buildPage([product])});

    await input.press(await screen.findByRole('radio', {name: 'Poha chivda'}));
    await pressButtons(input, 'Save');

    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      name: 'Poha chivda',
      unit: 'kg',
      category: 'snacks',
      priceMinor: 25_000,
    });
  });

  test('typing on aborts the request for earlier suggestions', async () => {
    const {api, input} = await fillNewItem({'GET /products': () => new Promise(() => {})});
    await flushTimers();

    await input.paste(screen.getByLabelText('Item name'), 'Chivda mix');
    await flushTimers();

    expect(api.getRequests('GET /products').map(({signal}) => signal.aborted)).toEqual([
      true,
      false,
    ]);
  });

  test('an image that stays oversized shows an error and keeps the draft', async () => {
    const {device, input} = await fillNewItem();
    device.resizedByteCount = 600_000;

    await attachPhoto(input);

    expect(await screen.findByText(/Choose another picture/)).toBeVisible();
    await pressButtons(input, 'Close');
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Chivda');
  });

  test('a failed upload can be retried', async () => {
    const {api, input} = await fillNewItem({'POST /media': NETWORK_FAILURE});
    await attachPhoto(input);
    await pressButtons(input, 'Save');
    api.routes['POST /media'] = {url: PHOTO_URL};

    await pressButtons(input, 'Try again');

    expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{body: {photoUrl: PHOTO_URL}}]);
  });

  test('a retried save does not upload the photo again', async () => {
    const {api, input} = await fillNewItem({[CREATE_ROUTE]: NETWORK_FAILURE});
    await attachPhoto(input);

    await pressButtons(input, 'Save', 'Try again');

    expect(api.getRequests('POST /media')).toHaveLength(1);
  });

  test('the draft and its photo survive a restart', async () => {
    const {api, input, restartApp} = await fillNewItem();
    await attachPhoto(input);

    await restartApp();
    await pressButtons(input, 'Add or update', 'Add item', 'Save');

    expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      name: 'Chivda',
      photoUrl: PHOTO_URL,
    });
  });

  test('discarding the draft during an upload creates no item', async () => {
    let resolveUpload;
    const upload = new Promise(resolve => (resolveUpload = resolve));
    const {api, input} = await fillNewItem({'POST /media': () => upload});
    await attachPhoto(input);
    await pressButtons(input, 'Save');
    await screen.findByRole('progressbar', {name: 'Uploading photo'});

    await pressButtons(input, 'Cancel', 'Discard');
    resolveUpload({url: PHOTO_URL});
    await flushTimers();

    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('opens empty after a save', async () => {
    const {input} = await fillNewItem();

    await pressButtons(input, 'Save', 'Add or update', 'Add item');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
  });

  test('discarding the draft deletes its photo from the device', async () => {
    const {device, input} = await fillNewItem();
    await attachPhoto(input);

    await pressButtons(input, 'Cancel', 'Discard');

    expect(device.persistedFileUris.size).toBe(0);
  });
});

describe('edit sheet', () => {
  test('sends only the changed fields', async () => {
    const {api, input} = await renderCatalog({[UPDATE_ROUTE]: updateOnion});
    await pressButtons(input, /^Onion/);

    await input.paste(screen.getByLabelText('Price'), '45.50');
    await pressButtons(input, 'Save');

    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({priceMinor: 4550});
  });

  test('a confirmed deletion removes the card', async () => {
    const {input} = await renderCatalog({[DELETE_ROUTE]: undefined});

    await pressButtons(input, /^Onion/, 'Delete item', 'Delete');
    await screen.findByText('Deleted: Onion');

    expect(screen.queryByText('Onion')).toBeNull();
  });

  test('deleting an item that is already deleted succeeds', async () => {
    const {input} = await renderCatalog({[DELETE_ROUTE]: buildErrorResponse(404, 'NOT_FOUND')});

    await pressButtons(input, /^Onion/, 'Delete item', 'Delete');

    expect(await screen.findByText('Deleted: Onion')).toBeVisible();
  });
});
