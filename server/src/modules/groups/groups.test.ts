import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {listAllPages} from '../../../test/apiClient';
import {buildGroupInput, createTestGroup, createTestMember} from '../../../test/communityFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {findGroupByInviteCode} from './invites.service';

const server = setUpTestServer();

describe('creating a group', () => {
  test('the creator is its admin and only member', async () => {
    const {admin, group} = await createTestGroup(server);

    expect(group).toMatchObject({adminId: admin.id, membership: 'admin', memberCount: 1});
  });

  test('its invite link ends in an 8-character code', async () => {
    const {group} = await createTestGroup(server);

    expect(group.inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    expect(group.inviteUrl).toBe(`${server.context.settings.PUBLIC_URL}/g/${group.inviteCode}`);
  });

  test('its location is stored to 3 decimals', async () => {
    const {group} = await createTestGroup(server, {lat: 18.507412, lng: 73.807789});

    expect(group).toMatchObject({lat: 18.507, lng: 73.808});
  });

  test.each([{name: 'ab'}, {name: 'a'.repeat(51)}, {lat: 91}])('%j is invalid', async fields => {
    const user = await createTestUser(server);

    expect((await user.post('/groups', buildGroupInput(fields))).status).toBe(400);
  });

  test('identical parallel requests create one group', async () => {
    const user = await createTestUser(server);
    const input = buildGroupInput({id: randomUUID()});

    const responses = await Promise.all([1, 2, 3].map(() => user.post('/groups', input)));

    expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
    expect((await user.get('/me/groups')).body.items).toMatchObject([
      {id: input.id, memberCount: 1},
    ]);
  });

  test('a retry does not create a deleted group again', async () => {
    const {admin, group} = await createTestGroup(server, {id: randomUUID()});
    await admin.delete(`/groups/${group.id}/members/${admin.id}`);

    expect((await admin.post('/groups', buildGroupInput({id: group.id}))).status).toBe(404);
    expect((await admin.get('/me/groups')).body.items).toEqual([]);
  });

  test("the id of another user's group is refused", async () => {
    const {group} = await createTestGroup(server, {id: randomUUID()});
    const otherUser = await createTestUser(server);

    expect((await otherUser.post('/groups', buildGroupInput({id: group.id}))).body.code).toBe(
      'ID_CONFLICT',
    );
  });
});

describe('reading groups', () => {
  test('a non-member receives only the name, description, member count and distance', async () => {
    const {group} = await createTestGroup(server, {lat: 20.01, lng: 75});
    const nonMember = await createTestUser(server, {lat: 20, lng: 75});
    const expectedGroup = {
      id: group.id,
      name: 'Test Society',
      description: 'Wings A to D',
      memberCount: 1,
      distanceKm: 1.112,
      membership: 'none',
    };

    expect((await nonMember.get(`/groups/${group.id}`)).body).toEqual(expectedGroup);
    expect((await nonMember.get('/groups', {lat: 20, lng: 75})).body.items).toEqual([
      expectedGroup,
    ]);
  });

  test.each([
    [21.044966, [5]],
    [21.044975, []],
  ])('from latitude %f the groups within 5 km are at %j', async (lat, expectedDistances) => {
    const {admin} = await createTestGroup(server, {lat: 21, lng: 75});

    const {body} = await admin.get('/groups', {lat, lng: 75});

    expect(body.items.map(group => group.distanceKm)).toEqual(expectedDistances);
  });

  test('nearby groups are paged nearest first, through equal distances', async () => {
    for (const lat of [22.02, 22.01, 22.01, 22]) {
      await createTestGroup(server, {lat, lng: 75});
    }
    const user = await createTestUser(server);

    const groups = await listAllPages(user, '/groups', {lat: 22, lng: 75, limit: 1});

    expect(groups.map(group => group.distanceKm)).toEqual([0, 1.112, 1.112, 2.224]);
  });

  test('own groups are listed at any distance, most recently joined first', async () => {
    const {admin} = await createTestGroup(server, {name: 'Home town', lat: 26, lng: 80});
    await admin.post('/groups', buildGroupInput({name: 'My lane'}));
    await createTestGroup(server, {name: 'Not joined'});

    const groups = await listAllPages(admin, '/me/groups', {limit: 1});

    expect(groups.map(group => group.name)).toEqual(['My lane', 'Home town']);
  });

  test('the lookup by invite code returns no location, member or post', async () => {
    const {group} = await createTestGroup(server);

    expect(await findGroupByInviteCode(server.database, group.inviteCode)).toEqual({
      id: group.id,
      name: 'Test Society',
      description: 'Wings A to D',
      memberCount: 1,
    });
  });
});

describe('joining by code', () => {
  function sendWrongCodes(user, count) {
    return Promise.all(
      Array.from({length: count}, () => user.post('/groups/join', {inviteCode: '00000000'})),
    );
  }

  test.each([
    ['a lower-case code', group => group.inviteCode.toLowerCase()],
    ['the invite link', group => group.inviteUrl],
  ])('%s joins the group', async (_description, getText) => {
    const {group} = await createTestGroup(server);
    const user = await createTestUser(server);

    const response = await user.post('/groups/join', {inviteCode: getText(group)});

    expect(response.body).toMatchObject({id: group.id, membership: 'member', memberCount: 2});
  });

  test('joining again changes nothing', async () => {
    const {admin, group} = await createTestGroup(server);
    await createTestMember(server, group);

    const response = await admin.post('/groups/join', {inviteCode: group.inviteCode});

    expect(response.body).toMatchObject({membership: 'admin', memberCount: 2});
  });

  test('of 25 parallel wrong codes, 20 are checked', async () => {
    const responses = await sendWrongCodes(await createTestUser(server), 25);

    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(20).fill(404),
      ...Array(5).fill(429),
    ]);
  });

  test('after 20 wrong codes the right one is refused too', async () => {
    const {group} = await createTestGroup(server);
    const user = await createTestUser(server);
    await sendWrongCodes(user, 20);

    expect((await user.post('/groups/join', {inviteCode: group.inviteCode})).body.code).toBe(
      'INVITE_CODE_LIMIT',
    );
  });

  test('a right code does not count towards the limit', async () => {
    const member = await createTestMember(server, (await createTestGroup(server)).group);

    const responses = await sendWrongCodes(member, 20);

    expect(responses.map(response => response.status)).toEqual(Array(20).fill(404));
  });
});
