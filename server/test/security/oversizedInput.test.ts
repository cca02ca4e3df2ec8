import {once} from 'node:events';
import {request as createHttpRequest} from 'node:http';
import {json} from 'node:stream/consumers';
import {describe, expect, onTestFinished, test} from 'vitest';
import {createTestImage} from '../imageFixtures';
import {connectSocket, waitForSocketEvent} from '../socketFixtures';
import {createTestStore} from '../storeFixtures';
import {setUpTestServer} from '../testServer';
import {setUpProductionProcess} from './productionProcess';
import {buildSizedMessage, buildSizedWorkbook, KB, MB} from './sizedInputs';

const server = setUpTestServer();
const productionProcess = setUpProductionProcess(server);

const IMPORT_PATH = '/stores/:storeId/items/import';
const MULTIPART = 'multipart/form-data; boundary=x';
const FILE_PART = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const TEXT_PART = '--x\r\nContent-Disposition: form-data; name="note"\r\n\r\n';

async function createSellerTarget(path) {
  const {seller, store} = await createTestStore(server);
  return {
    url: productionProcess.url + path.replace(':storeId', store.id),
    headers: {authorization: `Bearer ${seller.getAccessToken()}`},
  };
}

/** Sends `bodyStart` and never the rest, so a response proves that the server did not wait. */
async function sendUnfinishedBody(path, bodyHeaders, bodyStart) {
  const {url, headers} = await createSellerTarget(path);
  const request = createHttpRequest(url, {method: 'POST', headers: {...headers, ...bodyHeaders}});
  onTestFinished(() => {
    request.destroy();
  });
  request.write(bodyStart);
  const [response] = await once(request, 'response');
  return json(response);
}

async function uploadFile(path, content) {
  const {url, headers} = await createSellerTarget(path);
  const body = new FormData();
  body.append('file', new Blob([content]), 'upload');
  return (await fetch(url, {method: 'POST', headers, body})).json();
}

async function connectSeller() {
  const {seller} = await createTestStore(server);
  return connectSocket(productionProcess.url, {token: seller.getAccessToken()});
}

describe.each([
  ['declared as 1 GB', {'content-length': 1024 * MB}],
  ['of undeclared length', {'transfer-encoding': 'chunked'}],
])('a body %s is refused before it ends', (_, lengthHeader) => {
  test.each([
    ['JSON', '/orders', 'application/json', '"', 101 * KB, 'PAYLOAD_TOO_LARGE'],
    ['an image', '/media', MULTIPART, FILE_PART, 520 * KB, 'IMAGE_TOO_LARGE'],
    ['a form field', '/media', MULTIPART, TEXT_PART, 520 * KB, 'IMAGE_TOO_LARGE'],
    ['a form without parts', '/media', MULTIPART, '', 520 * KB, 'IMAGE_TOO_LARGE'],
    ['a price list', IMPORT_PATH, MULTIPART, FILE_PART, 5140 * KB, 'IMPORT_FILE_TOO_LARGE'],
  ])('%s', async (_name, path, contentType, prefix, byteCount, expectedCode) => {
    const headers = {...lengthHeader, 'content-type': contentType};

    const error = await sendUnfinishedBody(path, headers, prefix.padEnd(byteCount, 'a'));

    expect(error.code).toBe(expectedCode);
  });
});

test('a client that sends all of a 20 MB image receives the refusal', async () => {
  expect((await uploadFile('/media', Buffer.alloc(20 * MB))).code).toBe('IMAGE_TOO_LARGE');
});

test('a small JPEG that declares 60,000 by 60,000 pixels is refused', async () => {
  const image = await createTestImage().jpeg().toBuffer();
  const frameHeaderIndex = image.indexOf('ffc0', 'hex');
  image.writeUInt16BE(60_000, frameHeaderIndex + 5);
  image.writeUInt16BE(60_000, frameHeaderIndex + 7);

  expect((await uploadFile('/media', image)).code).toBe('IMAGE_TOO_LARGE');
});

test('a small workbook that unpacks to over 50 MB is refused', async () => {
  const error = await uploadFile(IMPORT_PATH, buildSizedWorkbook(50 * MB + 1));

  expect(error.code).toBe('IMPORT_UNPACKED_TOO_LARGE');
});

test('a socket payload over 16 KB is acknowledged with an error', async () => {
  const socket = await connectSeller();

  const {error} = await socket.emitWithAck('message:send', buildSizedMessage(null, 17 * KB));

  expect(error.code).toBe('PAYLOAD_TOO_LARGE');
});

test('a socket payload of 20 MB closes the connection', async () => {
  const socket = await connectSeller();

  socket.emit('message:send', buildSizedMessage(null, 20 * MB));

  expect(await waitForSocketEvent(socket, 'disconnect')).toMatch(/^transport (close|error)$/);
});
