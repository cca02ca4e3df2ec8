import type {CreateOrderInput} from '@gallihaat/models/checkout';
import {calculateDistanceKm} from '@gallihaat/models/geo';
import {isWithinDeliveryRadius} from '@gallihaat/models/store';
import type {Row} from '../../database/database';
import {ApiError} from '../../http/apiError';

type Destination = Pick<Row<'orders'>, 'address' | 'pincode' | 'lat' | 'lng'>;

const NO_DESTINATION: Destination = {address: null, pincode: null, lat: null, lng: null};

/** Checks that `store` serves the destination, and keeps only the fields that its kind needs. */
export function resolveDestination(
  store: Row<'stores'>,
  input: CreateOrderInput,
  buyerLocation: Pick<Row<'users'>, 'lat' | 'lng'>,
): Destination {
  if (input.fulfilment === 'pickup') {
    return NO_DESTINATION;
  }
  const {address = null, pincode, lat = buyerLocation.lat, lng = buyerLocation.lng} = input;
  if (pincode !== undefined) {
    if (!store.shipsByCourier) {
      throw new ApiError('COURIER_NOT_OFFERED', `Store ${store.id} has shipsByCourier false`);
    }
    return {...NO_DESTINATION, address, pincode};
  }
  if (lat === null || lng === null) {
    throw new ApiError(
      'DELIVERY_POINT_REQUIRED',
      'Neither the input nor the buyer has lat and lng',
    );
  }
  if (!isWithinDeliveryRadius(store, calculateDistanceKm(store, {lat, lng}))) {
    throw new ApiError(
      'OUTSIDE_DELIVERY_RADIUS',
      `The delivery point is beyond deliveryRadiusKm ${store.deliveryRadiusKm}`,
    );
  }
  return {...NO_DESTINATION, address, lat, lng};
}
