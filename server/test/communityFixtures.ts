import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {createResource} from './apiClient';
import {createTestUser, TEST_LOCATION} from './userFixtures';

export const TEST_OFFER = {
  kind: 'percent',
  value: 10,
  minOrderMinor: 0,
  expiresAt: '2027-03-10T18:29:59.999Z',
};

export function buildPostInput(fields) {
  return {id: randomUUID(), text: 'Test post', ...fields};
}

export function buildGroupInput(fields = {}) {
  return {name: 'Test Society', description: 'Wings A to D', ...TEST_LOCATION, ...fields};
}

/** `fields` has `storeId` or `groupId`. */
export function createTestPost(author, fields) {
  return createResource(author, '/posts', buildPostInput(fields));
}

export function createTestComment(author, postId, text = 'Test comment') {
  return createResource(author, `/posts/${postId}/comments`, {id: randomUUID(), text});
}

export function createTestReport(reporter, targetType, targetId, note = '') {
  return createResource(reporter, '/reports', {targetType, targetId, reason: 'spam', note});
}

/** A group at TEST_LOCATION whose only member is its admin. */
export async function createTestGroup(server, fields = {}) {
  const admin = await createTestUser(server, {name: 'Test Admin'});
  return {admin, group: await createResource(admin, '/groups', buildGroupInput(fields))};
}

export async function createTestMember(server, group, columns = {}) {
  const member = await createTestUser(server, columns);
  expect((await member.post('/groups/join', {inviteCode: group.inviteCode})).status).toBe(200);
  return member;
}

/** The `text` of each post or comment on the first page of `url`. */
export async function listTexts(user, url) {
  return (await user.get(url)).body.items.map(item => item.text);
}
