import {randomUUID} from 'node:crypto';
import {sendMessage} from '../../server/src/modules/chat/messageSending.service';
import {getCyclicElement} from '../cyclicElement';
import {setClockBack, type SeedServer, type SeedUser} from './seedClient';
import type {SeededStore} from './seedStores';

/** Alternating buyer and seller messages, which end with the buyer's proposal for one item. */
const CONVERSATIONS = [
  {
    texts: [
      'Is the basmati from the new crop?',
      'Yes, it came in on Monday.',
      'I need 5 kg. Can you do a better price?',
    ],
    itemIndex: 1,
    proposedPriceMinor: 11_500,
  },
  {
    texts: ['आज टोमॅटो ताजे आहेत का?', 'हो ताई, सकाळीच आले आहेत.', 'दोन किलो घेते, थोडं कमी करा ना.'],
    itemIndex: 2,
    proposedPriceMinor: 3000,
  },
];

export async function seedChats(
  server: SeedServer,
  stores: SeededStore[],
  buyer: SeedUser,
): Promise<void> {
  const {context, clock} = server;
  setClockBack(server, 45);
  for (const [storeIndex, {texts, itemIndex, proposedPriceMinor}] of CONVERSATIONS.entries()) {
    const store = getCyclicElement(stores, storeIndex);
    const {id: threadId} = await buyer.sendRequest<{id: string}>('POST', '/threads', {
      storeId: store.id,
    });
    for (const [index, body] of texts.entries()) {
      const sender = getCyclicElement([buyer, store.seller], index);
      await sendMessage(context, sender.id, {id: randomUUID(), threadId, type: 'text', body});
      clock.advanceMinutes(3);
    }
    const storeItemId = getCyclicElement(store.items, itemIndex).id;
    await sendMessage(context, buyer.id, {
      id: randomUUID(),
      threadId,
      type: 'proposal',
      body: '',
      storeItemId,
      proposedPriceMinor,
    });
  }
}
