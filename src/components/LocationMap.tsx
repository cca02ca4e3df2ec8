import type {Coordinates} from '@gallihaat/models/geo';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatformServices} from '../context/platformContext';
import {formatCoordinates, parseCoordinates} from '../utils/coordinatesText';
import {AlertBanner} from './AlertBanner';
import {AppText} from './AppText';
import {TextField} from './TextField';

const MAX_MAP_LINK_LENGTH = 1000;

function CoordinatesField({
  onChange,
}: {
  onChange: (coordinates: Coordinates) => void;
}): React.JSX.Element {
  const {t} = useTranslation('stores');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(text: string): void {
    const coordinates = parseCoordinates(text);
    setIsInvalid(text.trim() !== '' && !coordinates);
    if (coordinates) {
      onChange(coordinates);
    }
  }

  return (
    <TextField
      label={t('map.coordinates')}
      hint={t('map.coordinatesHint')}
      errorMessage={isInvalid ? t('map.invalidCoordinates') : undefined}
      onChangeText={changeText}
      maxLength={MAX_MAP_LINK_LENGTH}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}

interface LocationMapProps {
  /** Describes the map to a screen reader. */
  label: string;
  coordinates: Coordinates;
  radiusKm?: number;
  /** Makes the pin movable. */
  onChange?: (coordinates: Coordinates) => void;
}

/** A map with a pin. When its tiles fail, it shows the coordinates and a field to change them. */
export function LocationMap({
  label,
  coordinates,
  radiusKm,
  onChange,
}: LocationMapProps): React.JSX.Element {
  const {t} = useTranslation(['stores', 'common']);
  const {MapView} = usePlatformServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View className="gap-3">
        <AlertBanner
          tone="foreground"
          icon="map-marker-outline"
          message={t('map.unavailable')}
          action={{label: t('common:retry'), onPress: () => setHasFailed(false)}}>
          <AppText variant="heading" selectable>
            {formatCoordinates(coordinates)}
          </AppText>
        </AlertBanner>
        {onChange && <CoordinatesField onChange={onChange} />}
      </View>
    );
  }
  return (
    <View className="h-44 overflow-hidden rounded-control border border-border">
      <MapView
        accessibilityLabel={label}
        coordinates={coordinates}
        radiusKm={radiusKm}
        onCoordinatesChange={onChange}
        onLoadFailure={() => setHasFailed(true)}
      />
    </View>
  );
}
