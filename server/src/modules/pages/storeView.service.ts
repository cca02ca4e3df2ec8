import {createFormatters} from '@gallihaat/models/formatters';
import type {Language} from '@gallihaat/models/language';
import {getThumbnailUrl} from '@gallihaat/models/media';
import {formatMoney} from '@gallihaat/models/money';
import {NIL_UUID} from '@gallihaat/models/primitives';
import type {Store} from '@gallihaat/models/store';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {formatWeeklyHours} from '@gallihaat/models/weeklyHours';
import type {ServiceContext} from '../../context';
import {getTranslator} from '../../locales/translator';
import {listItems} from '../items/itemLists.service';
import {listValidOffers} from '../offers/offers.service';
import {requireStore} from '../stores/storeAccess.service';
import {buildPublicStore} from '../stores/storeResponse';
import {buildPageQuery, type PageView} from './pageRenderer';

// Both keep a page under 50 KB when every name has the maximum length and needs escaping.
const ITEMS_PER_PAGE = 30;
const MAX_OFFER_COUNT = 5;

// No user has the nil UUID, so no custom or negotiated price resolves for it.
const ANONYMOUS_USER_ID = NIL_UUID;

function formatItem(item: StoreItem, language: Language): Record<string, string | null> {
  const translateTerm = getTranslator(language, 'terms');
  return {
    name: item.name,
    category: translateTerm(`itemCategories.${item.category}`),
    price: formatMoney(item.priceMinor),
    unit: translateTerm(`units.${item.unit}`),
    thumbnailUrl: item.photoUrl && getThumbnailUrl(item.photoUrl),
  };
}

function listFulfilmentLabels(store: Store, language: Language): string[] {
  const t = getTranslator(language, 'pages');
  return [
    store.deliveryRadiusKm > 0
      ? t('store.delivery', {radiusKm: store.deliveryRadiusKm})
      : t('store.pickup'),
    ...(store.shipsByCourier ? [t('store.courier')] : []),
  ];
}

export async function buildStoreView(
  context: ServiceContext,
  language: Language,
  storeId: string,
  cursor: string | undefined,
): Promise<PageView> {
  const {clock, database, settings} = context;
  const timestamp = clock.getTimestamp();
  const storeRow = await requireStore(database, storeId);
  const [offers, {itemsJson, nextCursor}] = await Promise.all([
    listValidOffers(database, [storeId], timestamp),
    listItems(context, {userId: ANONYMOUS_USER_ID, language}, storeId, {
      inStock: true,
      cursor,
      limit: ITEMS_PER_PAGE,
    }),
  ]);
  const items: StoreItem[] = JSON.parse(itemsJson);
  const store = buildPublicStore(settings, storeRow, offers, timestamp);

  const t = getTranslator(language, 'pages');
  const translateTerm = getTranslator(language, 'terms');
  const {formatOffer, formatDate} = createFormatters(translateTerm, language);
  const category = translateTerm(`storeCategories.${store.category}`);
  return {
    templateName: 'store',
    title: store.name,
    description: t('store.summary', {category}),
    path: `/s/${store.id}`,
    cursor,
    imageUrl: store.photoUrl,
    appUrl: `gallihaat://s/${store.id}`,
    isIndexable: true,
    content: {
      category,
      isOpenNow: store.isOpenNow,
      fulfilmentLabels: listFulfilmentLabels(store, language),
      offers: offers.slice(-MAX_OFFER_COUNT).map(offer => ({
        terms: formatOffer(offer),
        expiry: t('store.offerExpiry', {date: formatDate(offer.expiresAt, 'date')}),
      })),
      items: items.map(item => formatItem(item, language)),
      firstPageUrl: cursor && buildPageQuery(language),
      nextPageUrl: nextCursor && buildPageQuery(language, nextCursor),
      hours: formatWeeklyHours(store.hours, translateTerm, language, {
        closed: t('store.closedAllDay'),
        allDay: t('store.openAllDay'),
      }),
    },
  };
}
