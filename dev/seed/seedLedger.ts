import {MINUTES_PER_DAY} from '@gallihaat/models/calendar';
import type {Customer} from '@gallihaat/models/customer';
import type {Page} from '@gallihaat/models/pagination';
import {randomUUID} from 'node:crypto';
import {setClockBack, type SeedServer, type SeedUser} from './seedClient';
import type {SeededStore} from './seedStores';

const UNREGISTERED_CUSTOMERS = [
  {name: 'जोशी काकू', openingBalanceMinor: 124_000},
  {name: 'Tailor next door', phone: '+919000000201', openingBalanceMinor: 46_500},
  {name: 'Watchman, Sahyadri Society', openingBalanceMinor: -20_000},
];

const CUSTOM_PRICE_DISCOUNT_MINOR = 300;

/** Walk-in customers, part payments, and custom prices for `loyalBuyer`. */
export async function seedLedger(
  server: SeedServer,
  {id, seller, items}: SeededStore,
  loyalBuyer: SeedUser,
): Promise<void> {
  const customersPath = `/stores/${id}/customers`;
  setClockBack(server, 25 * MINUTES_PER_DAY);
  for (const customer of UNREGISTERED_CUSTOMERS) {
    await seller.sendRequest('POST', customersPath, customer);
  }

  setClockBack(server, 2);
  const customers = await seller.sendRequest<Page<Customer>>('GET', customersPath);
  for (const customer of customers.items) {
    if (customer.balanceMinor > 50_000) {
      await seller.sendRequest('POST', `${customersPath}/${customer.id}/ledger-entries`, {
        id: randomUUID(),
        type: 'payment',
        amountMinor: 30_000,
        note: 'Cash at the counter',
      });
    }
    for (const item of customer.buyerId === loyalBuyer.id ? items.slice(0, 3) : []) {
      await seller.sendRequest('PUT', `${customersPath}/${customer.id}/prices/${item.id}`, {
        priceMinor: item.priceMinor - CUSTOM_PRICE_DISCOUNT_MINOR,
      });
    }
  }
}
