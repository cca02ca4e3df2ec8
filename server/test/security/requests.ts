import {randomUUID} from 'node:crypto';
import {ERROR_STATUSES} from '../../src/http/errorCodes';
import {openSocket} from '../socketFixtures';
import {getPermittedCallerName} from './accessMatrix';
import {findLeaks} from './privateValues';
import {REQUEST_INPUTS} from './requestInputs';

const PATH_PARAMETER = /(?<=\/):(\w+)/g;
const PLACEHOLDER = /":(\w+)"/g;

/** The JSON of a request's `params`, `query`, `body` and form `fields`, with its placeholders. */
function buildInputTemplate(requestName) {
  const {params, query, body, fields} = REQUEST_INPUTS[requestName] ?? {};
  const defaultParams = Object.fromEntries(
    [...requestName.matchAll(PATH_PARAMETER)].map(([placeholder, name]) => [name, placeholder]),
  );
  return JSON.stringify({params: {...defaultParams, ...params}, query, body, fields});
}

export function listPlaceholders(requestName) {
  return [...buildInputTemplate(requestName).matchAll(PLACEHOLDER)].map(([, name]) => name);
}

/** A valid request about `scenario.store`. `overrides` replaces the values of placeholders. */
export function buildRequest(
  scenario,
  requestName,
  {callerName = getPermittedCallerName(requestName), overrides} = {},
) {
  const caller = scenario.callers[callerName];
  const {productId, store} = scenario;
  const values = {...caller, ...store.ids, productId, newId: randomUUID(), ...overrides};
  const input = JSON.parse(
    buildInputTemplate(requestName).replace(PLACEHOLDER, (_, name) => JSON.stringify(values[name])),
  );
  const [method, path] = requestName.split(' ');
  return {caller, method, path, input, file: REQUEST_INPUTS[requestName]?.file};
}

function formatParameter(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value).toWellFormed();
}

function buildUrl({path, input: {params, query = {}}}) {
  const pathname = path.replace(PATH_PARAMETER, (_, name) =>
    encodeURIComponent(formatParameter(params[name])),
  );
  // An array becomes a repeated parameter.
  const entries = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => [name, formatParameter(value)]),
  );
  return `${pathname}?${new URLSearchParams(entries)}`;
}

function buildForm(file, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, formatParameter(value)));
  form.append('file', new Blob([file]), 'upload');
  return form;
}

function sendHttpRequest(request) {
  const {caller, method, input, file, headers} = request;
  const jsonHeaders = input.body === undefined ? {} : {'content-type': 'application/json'};
  return caller.sendRequest(method, buildUrl(request), {
    payload: file ? buildForm(file, input.fields) : JSON.stringify(input.body),
    headers: {...jsonHeaders, ...headers},
  });
}

async function sendSocketEvent(serverUrl, {caller, path: eventName, input}) {
  const acknowledgement = await openSocket(serverUrl, {token: caller.getAccessToken()}).then(
    socket => socket.emitWithAck(eventName, input.body).finally(() => socket.close()),
    handshakeError => ({error: handshakeError.data}),
  );
  const status = acknowledgement.message ? 200 : ERROR_STATUSES[acknowledgement.error.code];
  return {status, body: acknowledgement};
}

export function sendRequest(scenario, request) {
  return request.method === 'EVENT'
    ? sendSocketEvent(scenario.server.url, request)
    : sendHttpRequest(request);
}

/** Sends `request`, undoes its writes, and resolves to `{status, writtenTables, leaks}`. */
export async function observeRequest(scenario, request) {
  const {status, body, headers, writtenTables} = await scenario.trackWrites(() =>
    sendRequest(scenario, request),
  );
  if (writtenTables.length > 0) {
    await scenario.restore();
  }
  const leaks = findLeaks(scenario, request.caller, {body, headers}, request.input);
  return {status, writtenTables, leaks};
}
