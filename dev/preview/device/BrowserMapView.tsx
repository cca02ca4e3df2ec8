import {convertToRadians, KM_PER_DEGREE} from '@gallihaat/models/geo';
import {useEffect, useId, useSyncExternalStore, type MouseEvent} from 'react';
import type {MapViewProps} from '../../../src/platform/platformServices';
import {previewDevice, switchListeners} from './previewDevice';

/** In SVG units. The view box is 200 units high, with the pin at its origin. */
const MAX_CIRCLE_RADIUS = 85;

function StreetPattern({id, x, y}: {id: string; x: number; y: number}): React.JSX.Element {
  return (
    <pattern id={id} x={x % 300} y={y % 240} width="300" height="240" patternUnits="userSpaceOnUse">
      <rect width="300" height="240" fill="#ECEEF1" />
      <path d="M38 24h48v42H38zM204 150h52v48h-52z" fill="#C8E8CD" />
      <path d="M128 74h34v34h-34zM4 156h28v38H4z" fill="#F7EBD5" />
      <g fill="none">
        <path d="M0 218c60 20 90 16 150 0s90-20 150 0" stroke="#A9D6F2" strokeWidth="9" />
        <path
          d="M0 20h300M0 70h200M0 152h300M90 196h210M35 0v240M124 20v176M200 0v240M260 20v176M200 52h100M164 70v82"
          stroke="#FFF"
          strokeWidth="4"
        />
        <path
          d="M0 114c90-22 210 22 300 0M90 0c12 80-12 160 0 240"
          stroke="#FBDD94"
          strokeWidth="7"
        />
      </g>
    </pattern>
  );
}

/** A drawing of imaginary streets, to scale with the radius, that stays centred on the pin. */
export function BrowserMapView({
  coordinates,
  accessibilityLabel,
  radiusKm = 0,
  onCoordinatesChange,
  onLoadFailure,
}: MapViewProps): React.JSX.Element {
  const patternId = useId();
  const {doMapTilesFail} = useSyncExternalStore(
    listener => switchListeners.subscribe(listener),
    previewDevice.getSwitches,
  );
  useEffect(() => {
    if (doMapTilesFail) {
      onLoadFailure();
    }
  }, [doMapTilesFail, onLoadFailure]);

  const unitsPerKm = MAX_CIRCLE_RADIUS / Math.max(radiusKm, 0.5);
  const unitsPerLatitude = unitsPerKm * KM_PER_DEGREE;
  const unitsPerLongitude = unitsPerLatitude * Math.cos(convertToRadians(coordinates.lat));

  function movePin(event: MouseEvent<SVGSVGElement>): void {
    const point = new DOMPoint(event.clientX, event.clientY).matrixTransform(
      event.currentTarget.getScreenCTM()?.inverse(),
    );
    onCoordinatesChange?.({
      lat: coordinates.lat - point.y / unitsPerLatitude,
      lng: coordinates.lng + point.x / unitsPerLongitude,
    });
  }

  return (
    <svg
      className="street-map"
      role="img"
      aria-label={accessibilityLabel}
      viewBox="-100 -100 200 200"
      onClick={movePin}>
      <StreetPattern
        id={patternId}
        x={-coordinates.lng * unitsPerLongitude}
        y={coordinates.lat * unitsPerLatitude}
      />
      <rect x="-1000" y="-1000" width="2000" height="2000" fill={`url(#${patternId})`} />
      <circle r={radiusKm * unitsPerKm} fill="#4F46E522" stroke="#4F46E5" strokeWidth="1.5" />
      <path d="M0 0C-4-9-11-13-11-21a11 11 0 0 1 22 0C11-13 4-9 0 0z" fill="#4F46E5" />
      <circle cy="-21" r="4" fill="#FFF" />
    </svg>
  );
}
