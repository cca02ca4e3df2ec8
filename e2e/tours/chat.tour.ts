import {getButton, getSheet, openTab, pressButton, pressRow} from '../support/actions';
import {createItem} from '../support/catalogActions';
import {
  getDeliveryMarks,
  sendChatPhoto,
  sendChatText,
  sendMessageByApi,
} from '../support/chatActions';
import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

const STORE_NAME = 'श्री स्वामी समर्थ किराणा आणि जनरल स्टोअर्स, कोथरूड';
const ITEM_NAME = 'Latur unpolished toor dal, new harvest';
const GREETING = 'नमस्कार! नवी तूर डाळ आली आहे का? मला 5 किलो हवी आहे.';
const REPLY = 'हो, आजच आली.';

test('chat screens', async ({createSeller, createUser, openApp, server, t}) => {
  const seller = await createSeller({name: STORE_NAME});
  const buyer = await createUser({name: 'Sunanda Vishwanath Deshpande-Kulkarni'});
  const {storeId} = seller;
  const item = await createItem(seller, ITEM_NAME, 14_000, {category: 'pulses'});
  const thread = await buyer.post('/threads', {storeId});
  const sendMessage = (user, fields) => sendMessageByApi(server, user, thread, fields);
  await sendMessage(buyer, {body: GREETING});
  await sendMessage(buyer, {type: 'proposal', storeItemId: item.id, proposedPriceMinor: 12_500});
  await sendMessage(seller, {body: REPLY});
  await sendMessage(seller, {type: 'proposal', storeItemId: item.id, proposedPriceMinor: 13_250});

  const otherSeller = await createSeller({name: 'Joshi Tiffin', category: 'home_chef'});
  const otherThread = await buyer.post('/threads', {storeId: otherSeller.storeId});
  await sendMessageByApi(server, buyer, otherThread, {body: 'Two tiffins tomorrow, please'});

  const page = await openApp(buyer);
  await openTab(page, t('tabs.Chats'));
  await expect(getDeliveryMarks(page, t, 'sent')).toBeVisible();
  await inspectScreen(page, 'chat-list');

  await pressRow(page, STORE_NAME);
  await expect(getButton(page, REPLY)).toBeVisible();
  await inspectScreen(page, 'chat-thread');

  await pressButton(page, REPLY);
  await inspectScreen(page, 'chat-message-options');
  await pressButton(getSheet(page), t('close'));

  await pressButton(page, t('chat:proposal.counter'));
  await inspectScreen(page, 'chat-proposal-sheet');
  await pressButton(getSheet(page), t('cancel'));

  await pressButton(page, t('chat:proposal.accept'));
  await expect(getButton(page, t('chat:proposal.buy'))).toBeVisible();
  await pressButton(page, t('chat:composer.attachItem'));
  await pressRow(getSheet(page), ITEM_NAME);
  await inspectScreen(page, 'chat-attached-item');

  await sendChatText(page, t, '5 kg, please');
  await sendChatPhoto(page, t);
  await expect(getDeliveryMarks(page, t, 'sent')).toHaveCount(4);
  await inspectScreen(page, 'chat-photo');

  await pressButton(page, t('chat:composer.attachItem'));
  await pressRow(getSheet(page), ITEM_NAME);
  await seller.delete(`/stores/${storeId}/items/${item.id}`);
  await pressButton(page, t('chat:composer.send'));
  await expect(getDeliveryMarks(page, t, 'failed')).toBeVisible();
  await page.context().setOffline(true);
  await sendChatText(page, t, 'OK');
  await inspectScreen(page, 'chat-unsent');
});
