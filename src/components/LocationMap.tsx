import type {Coordinates} from '@gallihaat/models/geo';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatformServices} from '../context/platformContext';
import {formatCoordinates, parseCoordinates} from '../utils/coordinatesText';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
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
  const {t} = useTranslation('stores');
  const {MapView} = usePlatformServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View className="gap-3">
        <View className="flex-row items-center rounded-control bg-accent/10 py-2 pl-3">
          <View className="flex-1">
            <AppText variant="secondary">{t('map.unavailable')}</AppText>
            <AppText variant="heading" selectable>
              {formatCoordinates(coordinates)}
            </AppText>
          </View>
          <IconButton icon="refresh" label={t('map.reload')} onPress={() => setHasFailed(false)} />
        </View>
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
