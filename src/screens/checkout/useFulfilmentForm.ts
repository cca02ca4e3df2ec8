import {addressSchema, pincodeSchema, type CreateOrderInput} from '@gallihaat/models/checkout';
import {calculateDistanceKm} from '@gallihaat/models/geo';
import {isWithinDeliveryRadius, type Store} from '@gallihaat/models/store';
import {withMessage} from '@gallihaat/models/validation';
import {useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {useCurrentUser} from '../../context/currentUserContext';
import {useDraftForm} from '../../hooks/useDraftForm';
import {namedLocationSchema, type NamedLocation} from '../../utils/fieldSchemas';

type FulfilmentMode = 'pickup' | 'delivery' | 'courier';

const destinationSchema = z.object({
  address: z.string(),
  pincode: z.string(),
  /** Null follows the buyer's location. */
  deliveryPoint: namedLocationSchema.nullable(),
});
type DestinationValues = z.infer<typeof destinationSchema>;

const requiredAddressSchema = addressSchema.min(1, withMessage('addressRequired'));

const DESTINATION_SCHEMAS = {
  pickup: destinationSchema,
  delivery: destinationSchema.extend({address: requiredAddressSchema}),
  courier: destinationSchema.extend({address: requiredAddressSchema, pincode: pincodeSchema}),
};

type FulfilmentFields = Pick<
  CreateOrderInput,
  'fulfilment' | 'address' | 'pincode' | 'lat' | 'lng'
>;

export interface FulfilmentForm {
  form: UseFormReturn<DestinationValues, unknown, DestinationValues>;
  modes: FulfilmentMode[];
  mode: FulfilmentMode;
  setMode(mode: FulfilmentMode): void;
  deliveryPoint: NamedLocation;
  isOutOfRange: boolean;
  buildOrderFields(values: DestinationValues): FulfilmentFields;
}

function listModes(store: Store | undefined): FulfilmentMode[] {
  const modes: FulfilmentMode[] = ['pickup'];
  if (store && store.deliveryRadiusKm > 0) {
    modes.push('delivery');
  }
  if (store?.shipsByCourier) {
    modes.push('courier');
  }
  return modes;
}

export function useFulfilmentForm(store: Store | undefined): FulfilmentForm {
  const {lat, lng, locality} = useCurrentUser();
  const [mode, setMode] = useState<FulfilmentMode>('pickup');
  // A mode that the store has just withdrawn stays selected, so the order is refused, not changed.
  const modes = [...new Set([...listModes(store), mode])];

  // The draft is never discarded, so the next order at any store starts with this address.
  const {form} = useDraftForm('checkoutDestination', DESTINATION_SCHEMAS[mode], {
    address: '',
    pincode: '',
    deliveryPoint: null,
  });
  const savedPoint = useWatch({control: form.control, name: 'deliveryPoint'});
  const deliveryPoint = savedPoint ?? {lat, lng, locality};
  const isOutOfRange =
    mode === 'delivery' &&
    store !== undefined &&
    !isWithinDeliveryRadius(store, calculateDistanceKm(store, deliveryPoint));

  function buildOrderFields({address, pincode}: DestinationValues): FulfilmentFields {
    switch (mode) {
      case 'pickup':
        return {fulfilment: 'pickup'};
      case 'delivery':
        return {fulfilment: 'delivery', address, lat: deliveryPoint.lat, lng: deliveryPoint.lng};
      case 'courier':
        return {fulfilment: 'delivery', address, pincode};
    }
  }

  return {form, modes, mode, setMode, deliveryPoint, isOutOfRange, buildOrderFields};
}
