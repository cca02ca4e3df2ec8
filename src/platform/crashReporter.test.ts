import {captureException, init} from '@sentry/react-native';
import {createCrashReporter} from './crashReporter';

jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));

const DSN = 'https://key@sentry.example.com/1';
const HTTP_BREADCRUMB = {
  type: 'http',
  data: {method: 'GET', status_code: 500, url: 'https://example.com/stores/7f3a/items?lat=18.5'},
};

function getSentryOptions() {
  createCrashReporter(DSN);
  return jest.mocked(init).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(init).not.toHaveBeenCalled();
});

test('sends a reported error to Sentry', () => {
  const error = new Error('render failed');

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

test('removes the user, the request and the device identity from an event', () => {
  const event = getSentryOptions().beforeSend({
    user: {id: '7f3a'},
    request: {headers: {authorization: 'Bearer token'}},
    extra: {address: '12 Paud Road'},
    contexts: {device: {id: '9c1b', name: 'Personal phone', model: 'Redmi 9A'}},
  });

  expect(event).toEqual({contexts: {device: {model: 'Redmi 9A'}}});
});

test.each([
  ['Invalid phone +91 98765 43210', 'Invalid phone [redacted]'],
  ['Wrong code 482913', 'Wrong code [redacted]'],
  ['No stores at 18.5074, 73.8077', 'No stores at [redacted], [redacted]'],
  ['Unknown payee store@okbank', 'Unknown payee [redacted]'],
  ['Could not open upi://pay?pn=Store', 'Could not open [redacted]'],
  ['Invalid address "12 Paud Road"', 'Invalid address [redacted]'],
  ['Invalid name सुनीता', 'Invalid name [redacted]'],
  ['Expired eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl', 'Expired [redacted]'],
  ["Cannot read property 'lines' of null", "Cannot read property 'lines' of null"],
  ['Request failed with status code 503', 'Request failed with status code 503'],
])('sends the error message %j as %j', (value, expectedValue) => {
  const event = getSentryOptions().beforeSend({exception: {values: [{value}]}});

  expect(event.exception.values).toEqual([{value: expectedValue}]);
});

test('sends only the method, status and route of a request', () => {
  const {beforeBreadcrumb, beforeSend} = getSentryOptions();

  const event = beforeSend({breadcrumbs: [beforeBreadcrumb(HTTP_BREADCRUMB)]});

  expect(event.breadcrumbs).toEqual([
    {type: 'http', data: {method: 'GET', status_code: 500, route: '/stores/:id/items'}},
  ]);
});

test.each(['console', 'touch'])('drops a %s breadcrumb', category => {
  const event = getSentryOptions().beforeSend({breadcrumbs: [{category, message: '12 Paud Road'}]});

  expect(event.breadcrumbs).toEqual([]);
});
