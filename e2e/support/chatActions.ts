import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {fillField, getSheet, pickFiles, pressButton} from './actions';

export async function sendChatText(page, t, text) {
  await fillField(page, t('chat:composer.label'), text);
  await pressButton(page, t('chat:composer.send'));
}

export async function sendChatPhoto(page, t) {
  await pressButton(page, t('chat:composer.sendPhoto'));
  await pickFiles(page, t('photo.gallery'), 'src/assets/logo.png');
}

/** Fills and sends the open proposal sheet, for an item sold by the kg. */
export async function submitProposal(page, t, priceText) {
  const label = t('chat:proposal.priceLabel', {unit: t('terms:units.kg')});
  await fillField(getSheet(page), label, priceText);
  await pressButton(getSheet(page), t('chat:proposal.send'));
}

/** `status` is `queued`, `sent`, `read` or `failed`. */
export function getDeliveryMarks(page, t, status) {
  return page.getByRole('img', {name: t(`chat:status.${status}`), exact: true});
}

/** Resolves to the stored message. */
export async function sendMessageByApi(server, user, thread, fields) {
  const auth = {token: user.tokens.accessToken};
  const socket = io(server.url, {auth, transports: ['websocket'], forceNew: true});
  const input = {id: randomUUID(), threadId: thread.id, type: 'text', ...fields};
  const {message, error} = await socket.emitWithAck('message:send', input);
  socket.close();
  if (error) {
    throw new Error(`message:send was refused with code ${error.code}`);
  }
  return message;
}
