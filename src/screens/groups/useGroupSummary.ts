import type {Group} from '@gallihaat/models/group';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

// A group's location is rounded, so a shorter distance means nothing.
const LOCATION_PRECISION_KM = 0.1;

/** `12 members · 450 m` */
export function useGroupSummary({memberCount, distanceKm}: Group): string {
  const {t} = useTranslation('groups');
  const {formatDistance} = useFormatters();
  const memberCountText = t('memberCount', {count: memberCount});
  if (distanceKm === null) {
    return memberCountText;
  }
  const distanceText =
    distanceKm < LOCATION_PRECISION_KM
      ? t('within', {distance: formatDistance(LOCATION_PRECISION_KM)})
      : formatDistance(distanceKm);
  return `${memberCountText} · ${distanceText}`;
}
