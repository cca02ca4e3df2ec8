import type {SendReminderInput, Thread} from '@gallihaat/models/chat';
import {formatMoney} from '@gallihaat/models/money';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import {hashRequest} from '../../http/idempotency';
import {getTranslator} from '../../locales/translator';
import {requireCustomer} from '../ledger/customerAccess.service';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {getUser} from '../users/users.service';
import {sendMessage} from './messageSending.service';
import {getThread, openThread} from './threads.service';

/** Posts the customer's balance in the buyer's language, and returns the thread. */
export async function sendReminder(
  context: ServiceContext,
  userId: string,
  input: SendReminderInput,
): Promise<Thread> {
  const {database} = context;
  const {id, storeId, customerId} = input;
  const store = await requireOwnedStore(database, storeId, userId);
  const {buyerId, balanceMinor} = await requireCustomer(database, {storeId, customerId});
  if (buyerId === null) {
    throw new ApiError('CUSTOMER_NOT_REGISTERED', `Customer ${customerId} has no buyerId`);
  }
  if (balanceMinor <= 0) {
    throw new ApiError('NO_BALANCE_DUE', `Customer ${customerId} has balanceMinor ${balanceMinor}`);
  }

  const {language} = await getUser(database, buyerId);
  const translate = getTranslator(language, 'chat');
  const body = translate('reminder', {storeName: store.name, amount: formatMoney(balanceMinor)});
  const {id: threadId} = await openThread(context, userId, {storeId, buyerId});
  // The hash covers the request and not the text, whose balance can change before a retry.
  await sendMessage(
    context,
    userId,
    {id, threadId, type: 'text', body},
    hashRequest(userId, input),
  );
  return getThread(context, userId, threadId);
}
