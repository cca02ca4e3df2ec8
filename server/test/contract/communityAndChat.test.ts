import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestThread} from '../chatFixtures';
import {createTestCart} from '../checkoutFixtures';
import {createTestGroup, createTestMember, createTestPost, TEST_OFFER} from '../communityFixtures';
import {uploadTestPhoto} from '../imageFixtures';
import {waitForSocketEvent} from '../socketFixtures';
import {setUpTestServer, TEST_START_TIME} from '../testServer';
import {createTestUser, TEST_LOCATION} from '../userFixtures';
import {ANY_ID, ANY_TEXT, buildLastPage, matchResource} from './responseFields';

const server = setUpTestServer();

describe('posts', () => {
  test('POST /posts returns the post with its offer', async () => {
    const {seller, store} = await createTestCart(server);
    const fields = {
      id: randomUUID(),
      text: 'Sale',
      storeId: store.id,
      photoUrls: [await uploadTestPhoto(seller)],
    };
    const offer = {...TEST_OFFER, id: ANY_ID, storeId: store.id, active: true};

    const {body} = await seller.post('/posts', {...fields, offer: TEST_OFFER});

    expect(body).toEqual(matchResource('post', {...fields, offer}));
  });

  test('GET /stores/:storeId/posts lists posts', async () => {
    const {seller, store, buyer} = await createTestCart(server);
    const {id} = await createTestPost(seller, {storeId: store.id});

    const {body} = await buyer.get(`/stores/${store.id}/posts`);

    expect(body).toMatchObject(buildLastPage(matchResource('post', {id})));
  });

  test('GET /groups/:groupId/posts lists posts', async () => {
    const {admin, group} = await createTestGroup(server);
    const {id} = await createTestPost(admin, {groupId: group.id});

    const {body} = await admin.get(`/groups/${group.id}/posts`);

    expect(body).toMatchObject(buildLastPage(matchResource('post', {id})));
  });
});

describe('groups', () => {
  test('POST /groups returns the group with an inviteCode of 8 characters', async () => {
    const user = await createTestUser(server);
    const input = {name: 'Our society', description: 'Wings A to D', lat: 18.5, lng: 73.8};

    const {body} = await user.post('/groups', input);

    expect(body).toEqual(
      matchResource('group', {
        ...input,
        adminId: user.id,
        inviteCode: expect.stringMatching(/^\w{8}$/),
      }),
    );
  });

  test('POST /groups/join returns the group with the new member', async () => {
    const {admin, group} = await createTestGroup(server);
    const user = await createTestUser(server);

    const {body} = await user.post('/groups/join', {inviteCode: group.inviteCode});

    expect(body).toEqual(matchResource('group', {memberIds: [admin.id, user.id]}));
  });

  test('GET /me/groups has inviteCode', async () => {
    const {group} = await createTestGroup(server);
    const member = await createTestMember(server, group);

    const {body} = await member.get('/me/groups', TEST_LOCATION);

    expect(body).toMatchObject(buildLastPage({id: group.id, inviteCode: group.inviteCode}));
  });

  test('GET /groups lists the groups around lat and lng', async () => {
    const {group} = await createTestGroup(server, {lat: 21, lng: 79});

    const {body} = await (await createTestUser(server)).get('/groups', {lat: 21, lng: 79});

    expect(body).toMatchObject(buildLastPage({id: group.id, name: 'Test Society'}));
  });

  test('GET /groups/:groupId gives a non-member neither inviteCode nor members', async () => {
    const {group} = await createTestGroup(server);

    const {body} = await (await createTestUser(server)).get(`/groups/${group.id}`);

    expect(Object.keys(body)).toEqual([
      'id',
      'name',
      'description',
      'memberCount',
      'distanceKm',
      'membership',
    ]);
  });
});

describe('chat', () => {
  test('POST /threads returns the thread', async () => {
    const {buyer, store} = await createTestCart(server);

    const {body} = await buyer.post('/threads', {storeId: store.id});

    expect(body).toEqual(matchResource('thread', {storeId: store.id, buyerId: buyer.id}));
  });

  test('GET /threads has lastMessageAt', async () => {
    const {buyer, seller} = await createTestThread(server);
    await buyer.sendMessage();

    expect((await seller.get('/threads')).body).toMatchObject(
      buildLastPage(matchResource('thread', {lastMessageAt: TEST_START_TIME})),
    );
  });

  test('GET /threads/:threadId/messages lists newest first', async () => {
    const {buyer, thread} = await createTestThread(server);
    await buyer.sendMessage();
    await buyer.sendMessage();

    const {body} = await buyer.get(`/threads/${thread.id}/messages`);

    expect(body).toMatchObject(
      buildLastPage(matchResource('message', {sequenceNumber: 2}), {sequenceNumber: 1}),
    );
  });

  test("message:send is acknowledged with the message, whose body is a photo's URL", async () => {
    const {buyer, thread} = await createTestThread(server);
    const input = {
      id: randomUUID(),
      threadId: thread.id,
      type: 'photo',
      body: await uploadTestPhoto(buyer),
    };

    expect(await buyer.sendMessage(input)).toEqual({message: matchResource('message', input)});
  });

  test('a refused message:send is acknowledged with an error', async () => {
    const {buyer} = await createTestThread(server);

    expect(await buyer.sendMessage({threadId: randomUUID()})).toEqual({
      error: {code: 'NOT_FOUND', message: ANY_TEXT},
    });
  });

  test('message:new carries the message', async () => {
    const {buyer, seller, item} = await createTestThread(server);
    const event = waitForSocketEvent(seller.socket, 'message:new');

    const {message} = await buyer.sendMessage({type: 'product', storeItemId: item.id});

    expect(await event).toEqual(message);
  });

  describe.each([
    ['accept', 'accepted'],
    ['reject', 'rejected'],
  ])('the action %s on a proposal', (action, proposalState) => {
    const expectedMessage = matchResource('message', {proposedPriceMinor: 8500, proposalState});

    async function answerProposal() {
      const {buyer, seller, item} = await createTestThread(server);
      const {message} = await buyer.sendMessage({
        type: 'proposal',
        storeItemId: item.id,
        proposedPriceMinor: 8500,
      });
      const event = waitForSocketEvent(buyer.socket, 'proposal:update');
      return {
        response: await seller.post(`/proposals/${message.id}`, {action}),
        event: await event,
      };
    }

    test('returns the message', async () => {
      expect((await answerProposal()).response.body).toEqual(expectedMessage);
    });

    test('sends the message in proposal:update', async () => {
      expect((await answerProposal()).event).toEqual(expectedMessage);
    });
  });
});
