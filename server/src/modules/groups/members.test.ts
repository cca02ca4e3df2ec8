import {describe, expect, test} from 'vitest';
import {buildPostInput, createTestGroup, createTestMember} from '../../../test/communityFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

async function createGroupWithMembers() {
  const {admin, group} = await createTestGroup(server);
  const member = await createTestMember(server, group, {name: 'Second'});
  const laterMember = await createTestMember(server, group, {name: 'Third'});
  const nonMember = await createTestUser(server, {name: 'Non-member'});
  return {admin, group, member, laterMember, nonMember, url: `/groups/${group.id}`};
}

describe('the member list', () => {
  test('it has names in joining order, without phones or coordinates', async () => {
    const {admin, member, laterMember, url} = await createGroupWithMembers();

    expect((await member.get(`${url}/members`)).body.items).toEqual([
      {userId: admin.id, name: 'Test Admin', createdAt: TEST_START_TIME},
      {userId: member.id, name: 'Second', createdAt: TEST_START_TIME},
      {userId: laterMember.id, name: 'Third', createdAt: TEST_START_TIME},
    ]);
  });

  test('a non-member cannot read it', async () => {
    const {nonMember, url} = await createGroupWithMembers();

    expect((await nonMember.get(`${url}/members`)).status).toBe(403);
  });
});

describe('removing a member', () => {
  test('the removed member can neither read nor post', async () => {
    const {admin, group, member, url} = await createGroupWithMembers();

    await admin.delete(`${url}/members/${member.id}`);

    expect((await member.get(`${url}/posts`)).status).toBe(403);
    expect((await member.post('/posts', buildPostInput({groupId: group.id}))).status).toBe(403);
  });

  test('the previous invite code stops working', async () => {
    const {admin, group, member, url} = await createGroupWithMembers();

    await admin.delete(`${url}/members/${member.id}`);

    expect((await member.post('/groups/join', {inviteCode: group.inviteCode})).body.code).toBe(
      'WRONG_INVITE_CODE',
    );
  });

  test('a member who rejoins concurrently stays removed', async () => {
    const {admin, group, member, url} = await createGroupWithMembers();
    const joinGroup = () => member.post('/groups/join', {inviteCode: group.inviteCode});

    await Promise.all([
      joinGroup(),
      admin.delete(`${url}/members/${member.id}`),
      joinGroup(),
      joinGroup(),
    ]);

    expect((await member.get(url)).body).toMatchObject({membership: 'none', memberCount: 2});
  });

  test('a repeated removal keeps the new code and the member count', async () => {
    const {admin, member, url} = await createGroupWithMembers();
    await admin.delete(`${url}/members/${member.id}`);
    const {inviteCode} = (await admin.get(url)).body;

    expect((await admin.delete(`${url}/members/${member.id}`)).status).toBe(204);
    expect((await admin.get(url)).body).toMatchObject({inviteCode, memberCount: 2});
  });

  test('only the admin can remove another member', async () => {
    const {member, laterMember, url} = await createGroupWithMembers();

    expect((await member.delete(`${url}/members/${laterMember.id}`)).body.code).toBe(
      'NOT_GROUP_ADMIN',
    );
  });
});

describe('leaving', () => {
  test('the invite code stays the same', async () => {
    const {admin, group, member, url} = await createGroupWithMembers();

    await member.delete(`${url}/members/${member.id}`);

    expect((await admin.get(url)).body).toMatchObject({
      inviteCode: group.inviteCode,
      memberCount: 2,
    });
  });

  test('the earliest member succeeds the admin', async () => {
    const {admin, member, laterMember, url} = await createGroupWithMembers();

    await admin.delete(`${url}/members/${admin.id}`);

    expect((await laterMember.get(url)).body.adminId).toBe(member.id);
  });

  test('a former admin rejoins as an ordinary member', async () => {
    const {admin, group, url} = await createGroupWithMembers();
    await admin.delete(`${url}/members/${admin.id}`);

    expect((await admin.post('/groups/join', {inviteCode: group.inviteCode})).body.membership).toBe(
      'member',
    );
  });

  test('the group is deleted when all members leave at once', async () => {
    const {admin, member, laterMember, url} = await createGroupWithMembers();

    await Promise.all(
      [admin, member, laterMember].map(user => user.delete(`${url}/members/${user.id}`)),
    );

    expect((await admin.get(url)).status).toBe(404);
  });
});

describe('asking to join', () => {
  async function createPendingRequest() {
    const scenario = await createGroupWithMembers();
    const {nonMember, url} = scenario;
    await nonMember.post(`${url}/join-requests`);
    return {...scenario, requestUrl: `${url}/join-requests/${nonMember.id}`};
  }

  test('a pending request gives no access', async () => {
    const {nonMember, url} = await createPendingRequest();

    expect((await nonMember.get(url)).body.membership).toBe('requested');
    expect((await nonMember.get(`${url}/posts`)).status).toBe(403);
  });

  test('asking twice shows the admin one request', async () => {
    const {admin, nonMember, url} = await createPendingRequest();

    await nonMember.post(`${url}/join-requests`);

    expect((await admin.get(url)).body.joinRequestCount).toBe(1);
    expect((await admin.get(`${url}/join-requests`)).body.items).toMatchObject([
      {name: 'Non-member'},
    ]);
  });

  test('approval adds the member once, however often it is sent', async () => {
    const {admin, url, requestUrl} = await createPendingRequest();
    await admin.post(`${requestUrl}/approve`);

    expect((await admin.post(`${requestUrl}/approve`)).status).toBe(204);
    expect((await admin.get(url)).body).toMatchObject({memberCount: 4, joinRequestCount: 0});
  });

  test('the admin cannot add a user who has not asked', async () => {
    const {admin, nonMember, url} = await createGroupWithMembers();

    expect((await admin.post(`${url}/join-requests/${nonMember.id}/approve`)).status).toBe(404);
  });

  test.each(['admin', 'nonMember'])('%s can delete the request', async role => {
    const scenario = await createPendingRequest();

    await scenario[role].delete(scenario.requestUrl);

    expect((await scenario.nonMember.get(scenario.url)).body.membership).toBe('none');
  });

  test('an ordinary member cannot list, approve or decline requests', async () => {
    const {member, url, requestUrl} = await createPendingRequest();

    expect((await member.get(`${url}/join-requests`)).status).toBe(403);
    expect((await member.post(`${requestUrl}/approve`)).status).toBe(403);
    expect((await member.delete(requestUrl)).status).toBe(403);
  });

  test('joining by code removes the request', async () => {
    const {admin, group, nonMember, url} = await createPendingRequest();

    await nonMember.post('/groups/join', {inviteCode: group.inviteCode});

    expect((await admin.get(url)).body.joinRequestCount).toBe(0);
  });
});

test.each([
  ['admin', 1],
  ['member', 0],
])("a join request makes the %s's badge count %i", async (role, expectedCount) => {
  const fixture = await createGroupWithMembers();

  await fixture.nonMember.post(`${fixture.url}/join-requests`, {});

  expect((await fixture[role].get('/me/badges')).body.joinRequestCount).toBe(expectedCount);
});
