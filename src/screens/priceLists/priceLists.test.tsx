import {screen} from '@testing-library/react-native';
import {ITEMS_PATH, renderCatalog} from '../../../dev/testing/catalogFixtures';
import {buildErrorResponse, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';

const PREVIEW_ROUTE = `POST ${ITEMS_PATH}/import-preview`;
const IMPORT_ROUTE = `POST ${ITEMS_PATH}/import`;

const FILE = {uri: 'file:///cache/rates', name: 'rates.csv', mimeType: 'text/csv', byteCount: 100};
const ROW = {rowNumber: 2, name: 'Jaggery', priceMinor: 6000, unit: 'kg', currentPriceMinor: 5500};
const PREVIEW = {
  layout: {
    sheetNames: [''],
    sheetIndex: 0,
    columns: [
      {index: 0, header: 'Item', sample: 'Jaggery'},
      {index: 1, header: 'Rate', sample: '60'},
    ],
    columnMapping: {name: 0, price: 1},
  },
  rows: [ROW],
  skippedRows: [],
};

async function pickFile(routes, filePickerResult = {status: 'success', file: FILE}) {
  const app = await renderCatalog({[PREVIEW_ROUTE]: PREVIEW, ...routes}, 'PriceListImport');
  const pressButton = async name => app.input.press(await screen.findByRole('button', {name}));
  app.device.filePickerResult = filePickerResult;
  await pressButton('Choose file');
  return {...app, pressButton};
}

test('the preview shows the price that a row replaces', async () => {
  await pickFile();

  expect(await screen.findByText('Was ₹55')).toBeOnTheScreen();
});

test('the preview mounts a bounded number of its 5,000 rows', async () => {
  const rows = Array.from({length: 5000}, (_, index) => ({...ROW, rowNumber: index + 2}));

  await pickFile({[PREVIEW_ROUTE]: {...PREVIEW, rows}});

  expect((await screen.findAllByText('Jaggery')).length).toBeLessThan(100);
});

test.each([
  [{status: 'cancelled'}, /Add all your items/],
  [{status: 'failed'}, /Couldn't open that file/],
  [{status: 'success', file: {...FILE, byteCount: 5 * 1024 * 1024 + 1}}, /over 5 MB/],
])('uploads nothing for the picker result %j', async (filePickerResult, expectedText) => {
  const {api} = await pickFile({}, filePickerResult);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test("a refused file shows the server's reason and offers another file", async () => {
  await pickFile({[PREVIEW_ROUTE]: buildErrorResponse(400, 'IMPORT_FILE_EMPTY', 'It is empty.')});

  expect(await screen.findByText('It is empty.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose another file'})).toBeEnabled();
});

test('a failed upload can be retried without picking the file again', async () => {
  const {api, pressButton} = await pickFile({[PREVIEW_ROUTE]: NETWORK_FAILURE});
  await screen.findByText('Change file');
  api.routes[PREVIEW_ROUTE] = PREVIEW;

  await pressButton('Try again');

  expect(await screen.findByText('Jaggery')).toBeOnTheScreen();
});

test("a refused second file does not keep the first file's rows", async () => {
  const {api, pressButton} = await pickFile();
  await screen.findByText('Jaggery');
  api.routes[PREVIEW_ROUTE] = buildErrorResponse(400, 'IMPORT_FILE_EMPTY', 'It is empty.');

  await pressButton(/Change file/);

  await screen.findByText('It is empty.');
  expect(screen.queryByText('Jaggery')).toBeNull();
});

test('shows progress in place of the import button while importing', async () => {
  const {pressButton} = await pickFile({[IMPORT_ROUTE]: () => new Promise(() => {})});

  await pressButton('Import 1 item');

  expect(await screen.findByRole('progressbar', {name: 'Sending the file'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Import 1 item'})).toBeNull();
});

test('a failed import keeps the preview', async () => {
  const {pressButton} = await pickFile({[IMPORT_ROUTE]: NETWORK_FAILURE});

  await pressButton('Import 1 item');

  expect(await screen.findByText(/Couldn't reach GalliHaat/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 1 item'})).toBeEnabled();
});
