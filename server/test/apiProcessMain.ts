// The entry point that startApiProcess forks. It stops when its IPC channel closes.
import {FakeClock} from '../../dev/fakes/server/fakeClock';
import {FakeMailer} from '../../dev/fakes/server/fakeMailer';
import {FakeMediaStorage} from '../../dev/fakes/server/fakeMediaStorage';
import {buildApp} from '../src/app';
import {createDatabase} from '../src/database/database';

const POOL_SIZE = 4;

const {settings, timestamp} = JSON.parse(process.argv[2]);
const clock = new FakeClock();
clock.freezeAt(timestamp);

const {app} = await buildApp({
  settings,
  clock,
  database: createDatabase(settings.DATABASE_URL, POOL_SIZE),
  mailer: new FakeMailer(),
  mediaStorage: new FakeMediaStorage(),
});
process.once('disconnect', () => process.exit(0));
process.send(await app.listen({host: '127.0.0.1', port: 0}));
