import type {Coordinates} from '@gallihaat/models/geo';
import {convertToLatinDigits} from '@gallihaat/models/text';

// Two decimals are required, so that a partly typed number does not move the pin far away.
const COORDINATE_PAIR = /(-?\d+\.\d{2,})[°\sN]*[,;\s]\s*(-?\d+\.\d{2,})/i;

function isInsideIndia({lat, lng}: Coordinates): boolean {
  return lat >= 6 && lat <= 38 && lng >= 68 && lng <= 98;
}

export function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/**
 * Reads `18.5074, 73.8077`, also inside a pasted map link. Returns null for other text and for a
 * point outside India, which is usually a swapped pair.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(convertToLatinDigits(text));
  if (!match) {
    return null;
  }
  const coordinates = {lat: Number(match[1]), lng: Number(match[2])};
  return isInsideIndia(coordinates) ? coordinates : null;
}
