import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => {
  jest
    .mocked(pick)
    .mockResolvedValue([{uri: 'content://1', name: 'rates.csv', type: 'text/csv', size: 120}]);
  jest.mocked(keepLocalCopy).mockResolvedValue([{status: 'success', localUri: 'file:///cache/1'}]);
});

test('returns a local copy under the original name', async () => {
  expect(await filePicker.pickSpreadsheet()).toEqual({
    status: 'success',
    file: {uri: 'file:///cache/1', name: 'rates.csv', mimeType: 'text/csv', byteCount: 120},
  });
});

test('fills in the metadata that a document provider omits', async () => {
  jest.mocked(pick).mockResolvedValue([{uri: 'content://1', name: null, type: null, size: null}]);

  expect(await filePicker.pickSpreadsheet()).toMatchObject({
    file: {name: 'spreadsheet', mimeType: 'application/octet-stream', byteCount: null},
  });
});

test('fails when the file cannot be copied', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValue([{status: 'error', copyError: 'offline'}]);

  expect(await filePicker.pickSpreadsheet()).toEqual({status: 'failed'});
});

test.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['ASYNC_OP_IN_PROGRESS', 'failed'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
  ['NULL_PRESENTER', 'failed'],
])('reports %s as %s', async (code, expectedStatus) => {
  jest.mocked(pick).mockRejectedValue({code});

  expect(await filePicker.pickSpreadsheet()).toEqual({status: expectedStatus});
});
