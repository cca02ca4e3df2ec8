// Released apps depend on these names, so they are literals and not derived from the schemas.
import {expect} from 'vitest';

export const ANY_ID = expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
export const ANY_TEXT = expect.any(String);

const FIELD_NAMES = {
  user: 'id phone name language lat lng locality pushToken createdAt storeId',
  store:
    'id ownerId name category photoUrl lat lng deliveryRadiusKm hours creditAllowed isOpen createdAt',
  globalProduct: 'id name category defaultUnit createdBy useCount',
  storeItem: 'id storeId globalProductId name priceMinor unit photoUrl inStock autoAdded',
  order: `id storeId buyerId lines offerId subtotalMinor discountMinor totalMinor fulfilment address
    paymentMethod paymentStatus state courierName trackingRef createdAt updatedAt`,
  orderLine: 'id name storeItemId requestText qty unit unitPriceMinor lineTotalMinor',
  ledgerEntry: 'id storeId buyerId type amountMinor orderId note createdAt runningBalanceMinor',
  post: 'id authorId storeId groupId text photoUrls offer createdAt',
  group: 'id adminId name description lat lng memberIds inviteCode',
  thread: 'id storeId buyerId lastMessageAt',
  message: `id senderId type body storeItemId proposedPriceMinor proposalState sentAt threadId
    sequenceNumber`,
};

/** Matches an object that has every field of the resource, and `values`. */
export function matchResource(resourceName, values = {}) {
  const definedValue = expect.toSatisfy(value => value !== undefined);
  const fields = FIELD_NAMES[resourceName].split(/\s+/).map(name => [name, definedValue]);
  return expect.objectContaining({...Object.fromEntries(fields), ...values});
}

/** For `toMatchObject`: the last page of a list, with exactly `items`. */
export function buildLastPage(...items) {
  return {items, nextCursor: null};
}
