import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createTestThread, listTestMessages} from '../../../test/chatFixtures';
import {buildOrderInput, createTestCart, placeTestOrder} from '../../../test/checkoutFixtures';
import {
  createTestComment,
  createTestGroup,
  createTestMember,
  createTestPost,
  createTestReport,
} from '../../../test/communityFixtures';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {connectSocket, waitForSocketEvent} from '../../../test/socketFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {deleteOwnerlessMedia} from '../media/mediaCleanup.service';
import {findOrCreateActiveUser} from '../users/users.service';
import {quoteUserText} from './reportText';
import {runModerationSubcommand} from './subcommands';

const server = setUpTestServer();

beforeEach(async () => {
  await server.database.deleteFrom('reports').execute();
});

function runSubcommand(...commandArguments) {
  const disconnectUser = async userId => server.context.events.disconnectUser(userId);
  return runModerationSubcommand({...server.context, disconnectUser}, commandArguments);
}

/** Content of `targetType` whose text is `Bad text`, its author, and a user who can read it. */
async function createTarget(targetType) {
  if (targetType === 'store') {
    const {seller, buyer, store} = await createTestCart(server, {name: 'Bad text'});
    return {author: seller, reader: buyer, targetId: store.id};
  }
  if (targetType === 'message') {
    const {seller, buyer, thread} = await createTestThread(server);
    await seller.sendMessage({body: 'Bad text'});
    const [message] = await listTestMessages(buyer, thread.id);
    return {author: seller, reader: buyer, targetId: message.id};
  }
  const {admin, group} = await createTestGroup(server, {name: 'Bad text'});
  const post = await createTestPost(admin, {groupId: group.id, text: 'Bad text'});
  const comment = await createTestComment(admin, post.id, 'Bad text');
  const reader = await createTestMember(server, group);
  return {author: admin, reader, targetId: {group, post, comment}[targetType].id};
}

function sendReport(user, targetType, targetId) {
  return user.post('/reports', {targetType, targetId, reason: 'abuse'});
}

describe.each(['post', 'comment', 'message', 'store', 'group'])('a reported %s', targetType => {
  test('list prints it with its author and text', async () => {
    const {author, reader, targetId} = await createTarget(targetType);
    await createTestReport(reader, targetType, targetId);

    const output = await runSubcommand('list');

    expect(output).toContain(`target:   ${targetType} ${targetId}`);
    expect(output).toContain(`author:   ${author.id}`);
    expect(output).toContain('content:  "Bad text');
  });

  test('remove deletes it and resolves its report', async () => {
    const {reader, targetId} = await createTarget(targetType);
    await createTestReport(reader, targetType, targetId);

    await runSubcommand('remove', targetType, targetId);

    expect((await sendReport(reader, targetType, targetId)).status).toBe(404);
    expect(await runSubcommand('list')).toBe('Showing 0 of 0 open reports');
  });
});

test('a retry does not send a removed message again', async () => {
  const {seller, buyer, thread} = await createTestThread(server);
  const {message} = await seller.sendMessage();
  await runSubcommand('remove', 'message', message.id);

  expect(await seller.sendMessage({id: message.id})).toMatchObject({error: {code: 'NOT_FOUND'}});
  expect(await listTestMessages(buyer, thread.id)).toEqual([]);
});

describe('reporting', () => {
  test.each(['post', 'comment', 'message'])(
    'an unreadable %s cannot be reported',
    async targetType => {
      const {targetId} = await createTarget(targetType);

      expect((await sendReport(await createTestUser(server), targetType, targetId)).status).toBe(
        404,
      );
    },
  );

  test('an author cannot report their own content', async () => {
    const {author, targetId} = await createTarget('post');

    expect((await sendReport(author, 'post', targetId)).body.code).toBe('SELF_REPORT');
  });

  test('reporting twice updates the first report', async () => {
    const {reader, targetId} = await createTarget('post');
    const report = await createTestReport(reader, 'post', targetId);

    expect((await sendReport(reader, 'post', targetId)).body).toMatchObject({
      id: report.id,
      reason: 'abuse',
    });
  });

  test('a report keeps the content that its author then deletes', async () => {
    const {seller, buyer, store} = await createTestCart(server);
    const photoUrl = await uploadTestPhoto(seller);
    const post = await createTestPost(seller, {storeId: store.id, photoUrls: [photoUrl]});
    await createTestReport(buyer, 'post', post.id);

    await seller.delete(`/posts/${post.id}`);

    expect(await runSubcommand('list')).toContain(`"Test post"\n  photo:    ${photoUrl}`);
  });
});

describe('list and dismiss', () => {
  test('list prints at most COUNT reports and the total', async () => {
    const {reader, targetId} = await createTarget('store');
    await createTestReport(reader, 'store', targetId);
    await createTestReport(await createTestUser(server), 'store', targetId);

    expect(await runSubcommand('list', '1')).toContain('Showing 1 of 2 open reports');
  });

  test('list prints no control character from a name, a note or the content', async () => {
    const text = 'a\u001b[2Jb';
    const {admin, group} = await createTestGroup(server);
    const author = await createTestMember(server, group, {name: text});
    const post = await createTestPost(author, {groupId: group.id, text});
    await createTestReport(admin, 'post', post.id, text);

    const output = await runSubcommand('list');

    expect(output).not.toContain('\u001b');
    expect(output.match(/a\\u001b\[2Jb/g)).toHaveLength(3);
  });

  test.each([
    ['"a\\r\\nReport 1"', 'a\r\nReport 1'],
    ['"\\u009b31m\\u007f"', '\u009b31m\u007f'],
    ['"\\u202eabc\\u2028"', '\u202eabc\u2028'],
    ['"तूर डाळ 🙏"', 'तूर डाळ 🙏'],
  ])('quoteUserText outputs %s', (expectedText, text) => {
    expect(quoteUserText(text)).toBe(expectedText);
  });

  test('dismiss resolves the report and keeps the content', async () => {
    const {reader, targetId} = await createTarget('post');
    const report = await createTestReport(reader, 'post', targetId);

    await runSubcommand('dismiss', report.id);

    expect(await runSubcommand('list')).toBe('Showing 0 of 0 open reports');
    expect((await reader.get(`/posts/${targetId}`)).status).toBe(200);
  });
});

describe('removing a store', () => {
  test('its owner stays signed in, without a store', async () => {
    const {seller, store} = await createTestCart(server);

    await runSubcommand('remove', 'store', store.id);

    expect(await seller.get('/me')).toMatchObject({status: 200, body: {storeId: null}});
  });

  test("its owner's socket closes, which makes the app refetch the profile", async () => {
    const {seller, store} = await createTestCart(server);
    const socket = await connectSocket(server.url, {token: seller.getAccessToken()});
    const disconnection = waitForSocketEvent(socket, 'disconnect');

    await runSubcommand('remove', 'store', store.id);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('an open order becomes read-only for its buyer', async () => {
    const {buyer, store, lines} = await createTestCart(server);
    const order = await placeTestOrder(buyer, store.id, lines);

    await runSubcommand('remove', 'store', store.id);

    expect((await buyer.get(`/orders/${order.id}`)).body.isReadOnly).toBe(true);
  });
});

describe('suspension', () => {
  test('the access token and the refresh token stop working', async () => {
    const user = await createTestUser(server);

    await runSubcommand('suspend', user.id);

    expect((await user.get('/me')).status).toBe(401);
    expect(
      (await server.anonymous.post('/auth/refresh', {refreshToken: user.refreshToken})).status,
    ).toBe(401);
  });

  test('a user suspended by phone number cannot sign in until restored', async () => {
    const user = await createTestUser(server);
    const signIn = () => findOrCreateActiveUser(server.context, user.phone, 'en');

    await runSubcommand('suspend', user.phone.replace('+91', ''));
    await expect(signIn()).rejects.toMatchObject({code: 'ACCOUNT_SUSPENDED'});

    await runSubcommand('restore', user.phone);
    expect((await signIn()).id).toBe(user.id);
  });

  test("the seller's store takes no orders until restored", async () => {
    const {seller, buyer, store, lines} = await createTestCart(server);
    const input = await buildOrderInput(buyer, store.id, lines);

    await runSubcommand('suspend', seller.id);
    expect((await buyer.post('/orders', input)).status).toBe(404);

    await runSubcommand('restore', seller.id);
    expect((await buyer.post('/orders', input)).status).toBe(201);
  });

  test('restoring a user does not bring back a removed store', async () => {
    const {seller, buyer, store} = await createTestCart(server);
    await runSubcommand('suspend', seller.id);
    await runSubcommand('remove', 'store', store.id);

    await runSubcommand('restore', seller.id);

    expect((await buyer.get(`/stores/${store.id}`)).status).toBe(404);
  });
});

test.each([
  ['Usage:', []],
  ['Invalid operands', ['list', '0']],
  ['Invalid operands', ['remove', 'order', randomUUID()]],
  ['Invalid operands', ['suspend', randomUUID(), randomUUID()]],
  ['No open report has id', ['dismiss', randomUUID()]],
  ['No post has id', ['remove', 'post', randomUUID()]],
  ['No user has phone +919876543210', ['suspend', '98765 43210']],
])('invalid arguments fail with "%s" (case %#)', async (expectedMessage, commandArguments) => {
  await expect(runSubcommand(...commandArguments)).rejects.toThrow(expectedMessage);
});

describe('after the next media clean-up', () => {
  async function createPhotoPost() {
    const {admin, group} = await createTestGroup(server);
    const photoUrl = await uploadTestPhoto(admin);
    const post = await createTestPost(admin, {groupId: group.id, photoUrls: [photoUrl]});
    async function getPhotoStatus() {
      await deleteOwnerlessMedia(server.context);
      return (await server.app.inject(new URL(photoUrl).pathname)).statusCode;
    }
    return {admin, group, post, getPhotoStatus};
  }

  test.each(['post', 'group'])('the photo of a removed %s is gone', async targetType => {
    const fixture = await createPhotoPost();

    await runSubcommand('remove', targetType, fixture[targetType].id);

    expect(await fixture.getPhotoStatus()).toBe(404);
  });

  test('the photo of a removed post that its author had deleted is gone', async () => {
    const {admin, group, post, getPhotoStatus} = await createPhotoPost();
    await createTestReport(await createTestMember(server, group), 'post', post.id);
    await admin.delete(`/posts/${post.id}`);

    await runSubcommand('remove', 'post', post.id);

    expect(await getPhotoStatus()).toBe(404);
  });

  test("the photo of the author's other post remains", async () => {
    const {admin, group, getPhotoStatus} = await createPhotoPost();
    const otherPost = await createTestPost(admin, {groupId: group.id});

    await runSubcommand('remove', 'post', otherPost.id);

    expect(await getPhotoStatus()).toBe(200);
  });
});
