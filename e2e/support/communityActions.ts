import {addDays} from 'date-fns/addDays';
import {randomUUID} from 'node:crypto';
import {fillField, openTab, pickFiles, pressButton, pressRow} from './actions';

/** `fields` has `text`, and `storeId` or `groupId`. */
export function createPostByApi(author, fields) {
  return author.post('/posts', {id: randomUUID(), ...fields});
}

/** Posts an offer of 10% off that lasts a week. */
export function createOfferByApi(seller, text, minOrderMinor) {
  const expiresAt = addDays(Date.now(), 7).toISOString();
  const offer = {kind: 'percent', value: 10, minOrderMinor, expiresAt};
  return createPostByApi(seller, {storeId: seller.storeId, text, offer});
}

export function createGroupByApi(admin, name, description = '') {
  return admin.post('/groups', {name, description, lat: admin.lat, lng: admin.lng});
}

/** From any buyer tab. `inviteText` is a code, a link or an invite message. */
export async function joinGroup(page, t, inviteText) {
  await openTab(page, t('tabs.Groups'));
  await pressRow(page, t('groups:join.title'));
  await fillField(page, t('groups:join.code'), inviteText);
  await pressButton(page, t('groups:join.submit'));
}

/** Adds PNG `pictures` to the open composer. */
export async function attachPhotos(page, t, pictures) {
  await pressButton(page, t('photo.add'));
  const files = pictures.map((buffer, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await pickFiles(page, t('photo.gallery'), files);
  await page.getByRole('dialog').waitFor({state: 'detached'});
}
