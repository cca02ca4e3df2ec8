import {getDeviceRecords, restartApp} from '../dev/preview/playwrightDevice';
import {renderItemPicture} from '../dev/seed/samplePictures';
import {
  fillField,
  getButton,
  getVisibleText,
  openDrawerItem,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {createItem} from './support/catalogActions';
import {
  addItemToCart,
  getCartDiscount,
  getCartTotal,
  openCart,
  openStore,
} from './support/checkoutActions';
import {
  attachPhotos,
  createGroupByApi,
  createPostByApi,
  joinGroup,
} from './support/communityActions';
import {expect, test} from './support/fixtures';

async function openStoreComposer(page, t) {
  await openDrawerItem(page, t, 'drawer.storeFeed');
  await pressButton(page, 'New post');
}

test('a 10% offer with a ₹500 minimum takes nothing off ₹450 and ₹55 off ₹550', async ({
  createSeller,
  createUser,
  openApp,
  t,
}) => {
  const seller = await createSeller();
  await createItem(seller, 'Ghee tin', 45_000, {unit: 'piece'});
  await createItem(seller, 'Tea box', 10_000, {unit: 'piece'});
  const sellerPage = await openApp(seller);
  await openStoreComposer(sellerPage, t);
  await selectOption(sellerPage, '% off');
  await fillField(sellerPage, 'Discount', '10');
  await fillField(sellerPage, 'Minimum order', '500');
  await pressButton(sellerPage, 'Post');
  await expect(getButton(sellerPage, 'End: 10% off on ₹500 or more')).toBeVisible();

  const page = await openApp(await createUser());
  await openStore(page, 'Test Kirana');
  await addItemToCart(page, t, 'Ghee tin');
  await openCart(page, t);
  await expect(getCartTotal(page)).toHaveText('₹450');
  await expect(getCartDiscount(page)).toBeHidden();
  await expect(getVisibleText(page, 'Add ₹50 more to get 10% off')).toBeVisible();

  await pressButton(page, 'Back');
  await addItemToCart(page, t, 'Tea box');
  await openCart(page, t);
  await expect(getCartDiscount(page)).toHaveText('−₹55');
  await expect(getCartTotal(page)).toHaveText('₹495');
});

test('a shared invite code lets a second user read the group', async ({createUser, openApp, t}) => {
  const admin = await createUser();
  const adminPage = await openApp(admin);
  await openTab(adminPage, 'Groups');
  await pressButton(adminPage, 'New group');
  await fillField(adminPage, 'Group name', 'Sahyadri Society');
  await pressButton(adminPage, 'Create group');
  await pressButton(adminPage, 'New post');
  await fillField(adminPage, 'Message', 'No water on Thursday');
  await pressButton(adminPage, 'Post');
  await pressButton(adminPage, 'Invite');
  await pressButton(adminPage, 'Copy code');
  await pressButton(adminPage, 'Share invite link');
  await pressButton(adminPage, 'Send');
  const {clipboardText: inviteCode, shares} = await getDeviceRecords(adminPage);
  expect(shares[0].content.message).toContain(`/g/${inviteCode}`);

  const memberPage = await openApp(await createUser());
  await joinGroup(memberPage, t, inviteCode.toLowerCase());
  await expect(getVisibleText(memberPage, 'No water on Thursday')).toBeVisible();
});

test("a non-member can neither read nor write a group's posts", async ({createUser, openApp}) => {
  const admin = await createUser();
  const group = await createGroupByApi(admin, 'Sahyadri Society');
  await createPostByApi(admin, {groupId: group.id, text: 'No water on Thursday'});
  const nonMember = await createUser();
  const nonMemberPage = await openApp(nonMember);

  await openTab(nonMemberPage, 'Groups');
  await pressRow(nonMemberPage, 'Sahyadri Society');

  await expect(getButton(nonMemberPage, 'Ask to join')).toBeVisible();
  await expect(getButton(nonMemberPage, 'New post')).toBeHidden();
  await expect(getVisibleText(nonMemberPage, 'No water on Thursday')).toBeHidden();
  await expect(createPostByApi(nonMember, {groupId: group.id, text: 'Hello'})).rejects.toThrow(
    'NOT_GROUP_MEMBER',
  );
});

test('a post with photos whose response is lost appears once after a restart', async ({
  createSeller,
  openApp,
  server,
  t,
}) => {
  const seller = await createSeller();
  const page = await openApp(seller);
  await openStoreComposer(page, t);
  await fillField(page, 'Message', 'Fresh mangoes');
  await attachPhotos(page, t, ['mango', 'grapes'].map(renderItemPicture));
  await page.route(
    `${server.url}/posts`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, t('posts:composer.unconfirmed'))).toBeVisible();

  await restartApp(page);
  await openStoreComposer(page, t);
  await pressButton(page, 'Try again');

  await expect(getButton(page, 'Post options')).toBeVisible();
  const {items: posts} = await seller.get(`/stores/${seller.storeId}/posts`);
  expect(posts.map(post => [post.text, post.photoUrls.length])).toEqual([['Fresh mangoes', 2]]);
});
