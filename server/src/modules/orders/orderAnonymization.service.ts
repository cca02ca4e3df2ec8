import type {Database} from '../../database/database';

/** Removes a buyer and their delivery details from their orders, as part of account deletion. */
export async function anonymizeBuyerOrders(transaction: Database, buyerId: string): Promise<void> {
  await transaction
    .updateTable('orders')
    .set({buyerId: null, address: null, pincode: null, lat: null, lng: null})
    .where('buyerId', '=', buyerId)
    .execute();
}
