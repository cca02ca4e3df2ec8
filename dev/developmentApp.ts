import cors from '@fastify/cors';
import {buildApp} from '../server/src/app';
import type {AppDependencies} from '../server/src/context';
import type {FakeMailer} from './fakes/server/fakeMailer';
import {TEST_LOGINS} from './seed/testLogins';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const DISPLAYED_CODE_COUNT = 3;

/** The production app, plus what the browser preview needs: CORS, test logins and recent codes. */
export async function buildDevelopmentApp(
  dependencies: AppDependencies & {mailer: FakeMailer},
): ReturnType<typeof buildApp> {
  const {app, context, socketServer} = await buildApp(dependencies, async httpApp => {
    await httpApp.register(cors, {
      origin: LOOPBACK_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  });

  app.get('/dev/state', {config: {isPublic: true}, schema: {hide: true}}, async () => ({
    testLogins: Object.values(TEST_LOGINS),
    latestCodes: dependencies.mailer.sentMessages
      .filter(sms => sms.code)
      .slice(-DISPLAYED_CODE_COUNT)
      .reverse()
      .map(({phone, code}) => ({phone, code})),
  }));
  return {app, context, socketServer};
}
