import {convertToRadians, KM_PER_DEGREE, type Coordinates} from '@gallihaat/models/geo';
import type {Store} from '@gallihaat/models/store';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {saveImage} from '../../server/src/modules/media/media.service';
import {findProductsByNames} from '../../server/src/modules/products/products.service';
import {getCyclicElement} from '../cyclicElement';
import {KOTHRUD} from '../sampleLocation';
import {SAMPLE_CATALOGS, type SampleItem} from './sampleCatalogs';
import {renderCoverPicture, renderItemPicture} from './samplePictures';
import {SAMPLE_STORES, type SampleStore} from './sampleStores';
import {createSeedUser, type SeedServer, type SeedUser} from './seedClient';
import {TEST_LOGINS} from './testLogins';

const SELLER_NAMES = ['Ramesh', 'Sunita', 'Vaishali', 'Santosh', 'Prakash', 'Salim', 'Meena'];
const TEST_SELLER_PHONES = [TEST_LOGINS.grocer.phone, TEST_LOGINS.greengrocer.phone];

/** The number of leading sample stores that allow credit. */
export const CREDIT_STORE_COUNT = 3;

export interface SeededStore {
  id: string;
  seller: SeedUser;
  items: StoreItem[];
}

function getStoreLocation(distanceKm: number, bearingRadians: number): Coordinates {
  const degrees = distanceKm / KM_PER_DEGREE;
  return {
    lat: KOTHRUD.lat + degrees * Math.cos(bearingRadians),
    lng:
      KOTHRUD.lng + (degrees * Math.sin(bearingRadians)) / Math.cos(convertToRadians(KOTHRUD.lat)),
  };
}

async function seedItems(
  {context}: SeedServer,
  seller: SeedUser,
  storeId: string,
  catalog: SampleItem[],
  priceFactor: number,
): Promise<StoreItem[]> {
  const products = await findProductsByNames(
    context.database,
    catalog.map(([name]) => name),
  );
  const items: StoreItem[] = [];
  for (const [name, priceRupees, iconName] of catalog) {
    items.push(
      await seller.sendRequest('POST', `/stores/${storeId}/items`, {
        name,
        priceMinor: Math.round(priceRupees * priceFactor) * 100,
        unit: products.get(name)?.defaultUnit,
        photoUrl: iconName && (await saveImage(context, seller.id, renderItemPicture(iconName))),
      }),
    );
  }
  return items;
}

async function seedStore(
  server: SeedServer,
  [name, category, catalogName, distanceKm, hours]: SampleStore,
  storeIndex: number,
): Promise<SeededStore> {
  const catalog: SampleItem[] = SAMPLE_CATALOGS[catalogName];
  const location = getStoreLocation(distanceKm, storeIndex * 2.4);
  const phone = TEST_SELLER_PHONES[storeIndex] ?? `+91${9_000_000_100 + storeIndex}`;
  const seller = await createSeedUser(server, phone, {
    name: getCyclicElement(SELLER_NAMES, storeIndex),
    ...location,
  });
  const iconNames = [...new Set(catalog.flatMap(([, , iconName]) => iconName ?? []))];

  const {id} = await seller.sendRequest<Store>('POST', '/stores', {
    name,
    category,
    ...location,
    hours,
    deliveryRadiusKm: getCyclicElement([3, 2, 5, 0], storeIndex),
    creditAllowed: storeIndex < CREDIT_STORE_COUNT,
    shipsByCourier: category === 'clothes_footwear',
    upiId: `sample.store${storeIndex}@invalid`,
    photoUrl: await saveImage(server.context, seller.id, renderCoverPicture(iconNames, storeIndex)),
  });
  // A second store with the same catalog is 5% cheaper, which gives item search something to compare.
  const isFirstWithCatalog =
    SAMPLE_STORES.findIndex(store => store[2] === catalogName) === storeIndex;
  return {
    id,
    seller,
    items: await seedItems(server, seller, id, catalog, isFirstWithCatalog ? 1 : 0.95),
  };
}

export function seedStores(server: SeedServer): Promise<SeededStore[]> {
  return Promise.all(SAMPLE_STORES.map((store, index) => seedStore(server, store, index)));
}
