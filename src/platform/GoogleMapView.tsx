import {KM_PER_DEGREE} from '@gallihaat/models/geo';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type {MapViewProps} from './platformServices';

/** The Maps SDK has no failure event, so tiles that take longer than this count as failed. */
const TILE_LOAD_TIMEOUT_MS = 12_000;
const MIN_VISIBLE_RADIUS_KM = 0.3;
const REGION_PADDING_FACTOR = 1.2;
const PIN_COLOR = '#4F46E5';
const CIRCLE_FILL_COLOR = 'rgba(79, 70, 229, 0.13)';

function getRegion(center: LatLng, radiusKm: number): Region {
  const diameterKm = 2 * Math.max(radiusKm, MIN_VISIBLE_RADIUS_KM) * REGION_PADDING_FACTOR;
  const spanDegrees = diameterKm / KM_PER_DEGREE;
  return {...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees};
}

export function GoogleMapView({
  coordinates: {lat: latitude, lng: longitude},
  accessibilityLabel,
  radiusKm = 0,
  onCoordinatesChange,
  onLoadFailure,
}: MapViewProps): React.JSX.Element {
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const center = {latitude, longitude};
  const isEditable = onCoordinatesChange !== undefined;

  const reportLoadFailure = useEffectEvent(onLoadFailure);
  useEffect(() => {
    if (!isLoaded) {
      const timeout = setTimeout(() => reportLoadFailure(), TILE_LOAD_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [isLoaded]);

  // A moved pin keeps the user's zoom level. A new radius zooms to fit its circle.
  const fittedRadiusKm = useRef(radiusKm);
  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    if (radiusKm === fittedRadiusKm.current) {
      mapRef.current?.animateCamera({center: {latitude, longitude}});
    } else {
      fittedRadiusKm.current = radiusKm;
      mapRef.current?.animateToRegion(getRegion({latitude, longitude}, radiusKm));
    }
  }, [isLoaded, latitude, longitude, radiusKm]);

  function movePin({nativeEvent: {coordinate}}: {nativeEvent: {coordinate: LatLng}}): void {
    onCoordinatesChange?.({lat: coordinate.latitude, lng: coordinate.longitude});
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={getRegion(center, radiusKm)}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={() => setIsLoaded(true)}
      onPress={movePin}
      onPoiClick={movePin}>
      <Marker coordinate={center} pinColor={PIN_COLOR} draggable={isEditable} onDragEnd={movePin} />
      {radiusKm > 0 && (
        <Circle
          center={center}
          radius={radiusKm * 1000}
          strokeColor={PIN_COLOR}
          fillColor={CIRCLE_FILL_COLOR}
        />
      )}
    </MapView>
  );
}
