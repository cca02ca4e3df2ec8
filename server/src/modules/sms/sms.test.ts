import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {FaultProxy} from '../../../../dev/production/faultProxy';
import {startSmtpGateway} from '../../../../dev/production/smtpGateway';
import {setUpTestServer} from '../../../test/testServer';
import {generatePhone} from '../../../test/userFixtures';
import {createSmtpMailer} from '../../gateways/mailer';
import {getRemainingSmsCount, sendSms} from './sms.service';

const server = setUpTestServer({SMS_DAILY_LIMIT: '2'});

beforeEach(() => server.database.deleteFrom('rateLimits').execute());

function requestCodes(requestCount) {
  return Promise.all(
    Array.from({length: requestCount}, () =>
      server.anonymous.post('/auth/otp/request', {phone: generatePhone()}),
    ),
  );
}

async function sendFailingSms(mailer) {
  await expect(sendSms({...server.context, mailer}, generatePhone(), 'Test')).rejects.toMatchObject(
    {
      code: 'SMS_UNAVAILABLE',
    },
  );
}

test('parallel requests send no more than SMS_DAILY_LIMIT', async () => {
  const previousCount = server.mailer.sentMessages.length;

  await requestCodes(10);

  expect(server.mailer.sentMessages.length - previousCount).toBe(2);
});

test('a request past the limit gets 429', async () => {
  await requestCodes(2);

  expect(await requestCodes(1)).toMatchObject([{status: 429, body: {code: 'SMS_DAILY_LIMIT'}}]);
});

test('the limit starts again at midnight in Asia/Kolkata', async () => {
  server.clock.freezeAt('2027-03-10T18:29:00.000Z');
  await requestCodes(2);

  server.clock.advanceMinutes(1);

  expect(await requestCodes(1)).toMatchObject([{status: 204}]);
});

test.each([
  ['refuses connections', proxy => proxy.stop()],
  ['sends no greeting', proxy => proxy.blackHoleConnections()],
])('an SMS is not counted when the gateway %s', async (_description, injectFault) => {
  const gateway = await startSmtpGateway();
  const proxy = await new FaultProxy(gateway.url).start();
  onTestFinished(() => {
    proxy.stop();
    gateway.close();
  });
  injectFault(proxy);

  await sendFailingSms(
    createSmtpMailer(`${proxy.getUrl()}?connectionTimeout=100`, 'sms@example.com'),
  );

  expect(await getRemainingSmsCount(server.context)).toBe(2);
});

test('an SMS is counted when the gateway may have received it before a timeout', async () => {
  const error = Object.assign(new Error('Timeout'), {
    code: 'ETIMEDOUT',
    timeoutType: 'SOCKET_TIMEOUT',
  });

  await sendFailingSms({sendMail: () => Promise.reject(error)});

  expect(await getRemainingSmsCount(server.context)).toBe(1);
});
