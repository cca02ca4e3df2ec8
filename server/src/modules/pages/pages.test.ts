import {describe, expect, test} from 'vitest';
import {readDevelopmentSettings} from '../../../../dev/settings';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser, TEST_LOCATION} from '../../../test/userFixtures';
import {buildAppleAssociation, buildAssetLinks} from './associationFiles';

const FINGERPRINTS = ['AB', '0C'].map(byte => Array(32).fill(byte).join(':'));

const server = setUpTestServer({
  SUPPORT_EMAIL: 'help@gallihaat.example',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  APPLE_TEAM_ID: 'ABCDE12345',
  PLAY_STORE_URL: 'https://play.example/gallihaat',
});

async function createInvite() {
  const admin = await createTestUser(server);
  const fields = {name: 'Lane <3>', description: 'Water & parking', ...TEST_LOCATION};
  const group = (await admin.post('/groups', fields)).body;
  return {admin, group, path: `/g/${group.inviteCode}`};
}

describe('invite page', () => {
  test('shows the group and a link into the app, for a code in any letter case', async () => {
    const {group, path} = await createInvite();

    const {body} = await server.anonymous.get(path.toLowerCase());

    expect(body).toContain('<h1>Lane &lt;3&gt;</h1>');
    expect(body).toContain('Water &amp; parking');
    expect(body).toContain(`href="gallihaat://g/${group.inviteCode}"`);
  });

  test('shows no post or member', async () => {
    const {admin, group, path} = await createInvite();
    await admin.post('/posts', {id: crypto.randomUUID(), groupId: group.id, text: 'Spare key'});

    const {body} = await server.anonymous.get(path);

    expect(body).toContain('1 member');
    expect(body).not.toMatch(new RegExp(`Spare key|${admin.name}`));
  });

  test('asks search engines not to index it', async () => {
    const {path} = await createInvite();

    expect((await server.anonymous.get(path)).body).toContain('content="noindex"');
  });

  test('links only to the app stores that are configured', async () => {
    const {body} = await server.anonymous.get((await createInvite()).path);

    expect(body).toContain('href="https://play.example/gallihaat"');
    expect(body).not.toContain('App Store');
  });

  test('answers 429 after 300 wrong codes from one address', async () => {
    const {path} = await createInvite();
    const getPage = url => server.app.inject({url, remoteAddress: '192.0.2.1'});
    await Promise.all(Array.from({length: 300}, () => getPage('/g/AAAAAAAA')));

    expect((await getPage(path)).statusCode).toBe(429);
  });
});

describe.each(['/privacy', '/terms', '/account-deletion'])('%s', path => {
  test.each(['en', 'hi', 'mr'])('has sections and SUPPORT_EMAIL in %s', async lang => {
    const {body} = await server.anonymous.get(path, {lang});

    expect(body).toContain(`<html lang="${lang}">`);
    expect(body).toContain('>help@gallihaat.example</a>');
    expect(body.match(/<h2>/g).length).toBeGreaterThan(3);
  });
});

test.each([`/s/${crypto.randomUUID()}`, '/s/truncated', '/g/AAAAAAAA', '/g/%00'])(
  '%s is an HTML not-found page in the requested language',
  async path => {
    const response = await server.anonymous.get(path, {lang: 'mr'});

    expect(response.status).toBe(404);
    expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(response.body).toContain('हे पान सापडले नाही');
  },
);

describe('association files', () => {
  test('assetlinks.json lists each fingerprint', async () => {
    const {body} = await server.anonymous.get('/.well-known/assetlinks.json');

    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.gallihaat',
      sha256_cert_fingerprints: FINGERPRINTS,
    });
  });

  test('apple-app-site-association claims store and invite links', async () => {
    const {body} = await server.anonymous.get('/.well-known/apple-app-site-association');

    expect(body.applinks.details).toEqual([
      {appIDs: ['ABCDE12345.com.gallihaat'], components: [{'/': '/s/*'}, {'/': '/g/*'}]},
    ]);
  });

  test.each([buildAssetLinks, buildAppleAssociation])('%o needs its setting', buildFile => {
    expect(() => buildFile({})).toThrow(expect.objectContaining({code: 'NOT_FOUND'}));
  });

  test('a malformed fingerprint is refused at start-up', () => {
    expect(() => readDevelopmentSettings({ANDROID_CERT_FINGERPRINTS: 'AB:CD'})).toThrow(
      'ANDROID_CERT_FINGERPRINTS is invalid',
    );
  });
});
