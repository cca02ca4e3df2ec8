import {isCourierOrder, type Order} from '@gallihaat/models/order';
import type {SetPricesInput} from '@gallihaat/models/orderRequests';
import {calculateOrderTotals, type OrderTotals} from '@gallihaat/models/orderTotals';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {saveAutoAddedItems} from '../items/autoAddedItems.service';
import {listValidOffers} from '../offers/offers.service';
import {requireStore} from '../stores/storeAccess.service';
import {applyLineChanges, assertLinesPriced, type RepricedLine} from './lineChanges';
import {assertTotalWithinLimit} from './totalLimit';

async function saveLines(
  transaction: Database,
  order: Order,
  repricedLines: RepricedLine[],
): Promise<void> {
  const requestLines = repricedLines.flatMap(({line, shouldSaveItem}) =>
    shouldSaveItem && line.unitPriceMinor ? {...line, priceMinor: line.unitPriceMinor} : [],
  );
  const store = await requireStore(transaction, order.storeId);
  const itemReferences = await saveAutoAddedItems(transaction, store, requestLines);
  const itemReferencesByLineId = new Map(
    requestLines.map((line, index) => [line.id, itemReferences[index]]),
  );

  // Replacing the rows takes two statements for any number of lines. Each line keeps its id.
  await transaction.deleteFrom('orderLines').where('orderId', '=', order.id).execute();
  await transaction
    .insertInto('orderLines')
    .values(repricedLines.map(({line}) => ({...line, ...itemReferencesByLineId.get(line.id)})))
    .execute();
}

/** Saves the seller's changes to the lines of a locked order, and returns its new totals. */
export async function repriceOrder(
  transaction: Database,
  order: Order,
  {lines: changes, deliveryFeeMinor = order.deliveryFeeMinor}: SetPricesInput,
): Promise<OrderTotals> {
  if (deliveryFeeMinor > 0 && !isCourierOrder(order)) {
    throw new ApiError('NOT_A_COURIER_ORDER', `Order ${order.id} cannot have a deliveryFeeMinor`);
  }
  const storedLines = await transaction
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', order.id)
    .orderBy('lineIndex')
    .execute();
  const repricedLines = applyLineChanges(storedLines, changes);
  const lines = repricedLines.map(({line}) => line);
  assertLinesPriced(lines);

  const offers = await listValidOffers(transaction, [order.storeId], order.createdAt);
  const totals = calculateOrderTotals(lines, offers, deliveryFeeMinor);
  assertTotalWithinLimit(totals);
  await saveLines(transaction, order, repricedLines);
  return totals;
}
