import nodemailer from 'nodemailer';
import {expect, test} from 'vitest';
import {addDefaultSmtpOptions} from './mailer';

/** The options as Nodemailer parses them. Creating a transport opens no connection. */
function getTransportOptions(smtpUrl) {
  return nodemailer.createTransport(addDefaultSmtpOptions(smtpUrl)).options;
}

test.each([
  ['smtp://gateway.invalid:587', true],
  ['smtp://gateway.invalid:587?requireTLS=false', false],
  ['smtp://127.0.0.1:25', false],
  ['smtp://localhost', false],
])('%s has requireTLS %s', (smtpUrl, requireTLS) => {
  expect(getTransportOptions(smtpUrl)).toMatchObject({requireTLS});
});

test('a timeout in SMTP_URL replaces only that default', () => {
  expect(getTransportOptions('smtps://gateway.invalid?socketTimeout=9000')).toMatchObject({
    connectionTimeout: 5000,
    socketTimeout: 9000,
  });
});

test('percent-encoded credentials are decoded once', () => {
  expect(getTransportOptions('smtps://sms%40example.com:p%3A%2540@gateway.invalid').auth).toEqual({
    user: 'sms@example.com',
    pass: 'p:%40',
  });
});
