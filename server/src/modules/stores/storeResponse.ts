import type {Offer} from '@gallihaat/models/offer';
import {getNextOpeningTime, isWithinHours} from '@gallihaat/models/openingHours';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {Store} from '@gallihaat/models/store';
import type {Settings} from '../../settings';
import {getMediaUrl} from '../media/media.service';
import type {VisibleStore} from './storeAccess.service';

function getShareUrl(settings: Settings, storeId: string): string {
  return `${settings.PUBLIC_URL}/s/${storeId}`;
}

/** The store as anyone may see it at `timestamp`, which excludes `upiId`. */
export function buildPublicStore(
  settings: Settings,
  store: VisibleStore,
  offers: Offer[],
  timestamp: Timestamp,
): Store {
  return {
    id: store.id,
    ownerId: store.ownerId,
    name: store.name,
    category: store.category,
    photoUrl: getMediaUrl(settings, store.photoId),
    lat: store.lat,
    lng: store.lng,
    deliveryRadiusKm: store.deliveryRadiusKm,
    hours: store.hours,
    creditAllowed: store.creditAllowed,
    shipsByCourier: store.shipsByCourier,
    isOpen: store.isOpen,
    isOpenNow: store.isOpen && isWithinHours(store.hours, timestamp),
    nextOpensAt: store.isOpen ? getNextOpeningTime(store.hours, timestamp) : null,
    offers,
    shareUrl: getShareUrl(settings, store.id),
    createdAt: store.createdAt,
  };
}
