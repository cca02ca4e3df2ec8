import {BUYER, SELLER, STORE_ID, TEST_START_TIME} from './renderApp';

export const POST_ID = '00000000-0000-4000-8000-0000000000b1';
export const GROUP_ID = '00000000-0000-4000-8000-0000000000c1';

export function buildPost(fields = {}) {
  return {
    id: POST_ID,
    authorId: SELLER.id,
    authorName: 'Test Kirana',
    storeId: STORE_ID,
    groupId: null,
    text: 'Fresh stock',
    photoUrls: [],
    offer: null,
    commentCount: 0,
    canDelete: false,
    createdAt: TEST_START_TIME,
    ...fields,
  };
}

export function buildPublicGroup(fields = {}) {
  return {
    id: GROUP_ID,
    name: 'Test Society',
    description: 'Wings A to D',
    memberCount: 2,
    distanceKm: 0.45,
    membership: 'none',
    ...fields,
  };
}

/** A group whose admin is BUYER. */
export function buildJoinedGroup(fields = {}) {
  return buildPublicGroup({
    membership: 'admin',
    adminId: BUYER.id,
    lat: 18.507,
    lng: 73.808,
    inviteCode: 'ABCD2345',
    inviteUrl: 'https://api.invalid/g/ABCD2345',
    joinRequestCount: 0,
    ...fields,
  });
}
