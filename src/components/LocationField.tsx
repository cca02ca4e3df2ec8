import {formatLocality, type Locality} from '@gallihaat/models/locality';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDeviceLocation} from '../hooks/useDeviceLocation';
import {useLazyGetNearestLocalityQuery} from '../services/localitiesApi';
import type {NamedLocation} from '../utils/fieldSchemas';
import {AppButton} from './AppButton';
import type {FieldFrameProps} from './FieldFrame';
import {LocalitySheet} from './LocalitySheet';
import {LocationProblemBanner} from './LocationProblemBanner';
import {PickerField} from './PickerField';

interface LocationFieldProps extends FieldFrameProps {
  value: NamedLocation | null;
  onChange: (location: NamedLocation) => void;
}

/** Takes a location from the device or, without the permission, from a locality search. */
export function LocationField({
  value,
  onChange,
  ...frameProps
}: LocationFieldProps): React.JSX.Element {
  const {t} = useTranslation('location');
  const {locateDevice, isLocating, locationProblem, clearLocationProblem} = useDeviceLocation();
  const [getNearestLocality, {isFetching}] = useLazyGetNearestLocalityQuery();
  const [isSearching, setIsSearching] = useState(false);

  async function selectDeviceLocation(): Promise<void> {
    const coordinates = await locateDevice();
    if (coordinates) {
      const {data: locality, isSuccess} = await getNearestLocality(coordinates);
      onChange({...coordinates, locality: isSuccess ? formatLocality(locality) : ''});
    }
  }

  function selectLocality(locality: Locality): void {
    clearLocationProblem();
    onChange({lat: locality.lat, lng: locality.lng, locality: formatLocality(locality)});
  }

  return (
    <View className="gap-3">
      <PickerField
        {...frameProps}
        icon="map-marker-outline"
        placeholder={t('search.title')}
        valueLabel={value ? value.locality || t('currentLocation') : undefined}
        onPress={() => setIsSearching(true)}
      />
      <AppButton
        variant="secondary"
        icon="crosshairs-gps"
        label={t('useCurrentLocation')}
        isLoading={isLocating || isFetching}
        onPress={selectDeviceLocation}
      />
      <LocationProblemBanner problem={locationProblem} />
      {isSearching && (
        <LocalitySheet onSelect={selectLocality} onClose={() => setIsSearching(false)} />
      )}
    </View>
  );
}
