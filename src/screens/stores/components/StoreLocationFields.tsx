import {MAX_RADIUS_KM} from '@gallihaat/models/store';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame} from '../../../components/FieldFrame';
import {LocationField} from '../../../components/LocationField';
import {LocationMap} from '../../../components/LocationMap';
import {SelectField} from '../../../components/SelectField';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StoreFormControl} from '../useStoreForm';

const DELIVERY_RADII_KM = [0, 0.5, 1, 2, 3, 5, 7, 10, 15, MAX_RADIUS_KM];

/** The API accepts any radius up to the maximum, so the current one may be absent from the list. */
function listRadiusChoices(currentRadiusKm: number): number[] {
  return [...new Set([...DELIVERY_RADII_KM, currentRadiusKm])].sort(
    (first, second) => first - second,
  );
}

export function StoreLocationFields({control}: {control: StoreFormControl}): React.JSX.Element {
  const {t} = useTranslation('stores');
  const {formatDistance} = useFormatters();
  const {field: location} = useController({control, name: 'location'});
  const {field: radius} = useController({control, name: 'deliveryRadiusKm'});

  return (
    <>
      <LocationField
        label={t('fields.location')}
        value={{...location.value, locality: location.value.locality || t('fields.pinnedLocation')}}
        onChange={location.onChange}
      />
      <FieldFrame label={t('fields.pin')} hint={t('fields.pinHint')}>
        <LocationMap
          label={t('fields.pin')}
          coordinates={location.value}
          radiusKm={radius.value}
          onChange={({lat, lng}) => location.onChange({lat, lng, locality: ''})}
        />
      </FieldFrame>
      <SelectField
        label={t('fields.deliveryRadius')}
        options={listRadiusChoices(radius.value).map(value => ({
          value,
          label: value === 0 ? t('fields.noDelivery') : formatDistance(value),
        }))}
        value={radius.value}
        onChange={radius.onChange}
      />
    </>
  );
}
