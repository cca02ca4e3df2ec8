import type {Group} from '@gallihaat/models/group';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

/** `12 members · 450 m` */
export function useGroupSummary({memberCount, distanceKm}: Group): string {
  const {t} = useTranslation('groups');
  const {formatDistance} = useFormatters();
  const memberCountText = t('memberCount', {count: memberCount});
  return distanceKm === null
    ? memberCountText
    : `${memberCountText} · ${formatDistance(distanceKm)}`;
}
