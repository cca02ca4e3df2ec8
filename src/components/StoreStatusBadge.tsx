import type {Store} from '@gallihaat/models/store';
import {differenceInHours} from 'date-fns/differenceInHours';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../hooks/useFormatters';
import {StatusBadge} from './StatusBadge';

interface StoreStatusBadgeProps {
  store: Pick<Store, 'isOpenNow' | 'nextOpensAt'>;
}

export function StoreStatusBadge({store}: StoreStatusBadgeProps): React.JSX.Element {
  const {t} = useTranslation('stores');
  const {formatDate} = useFormatters();

  if (store.isOpenNow) {
    return <StatusBadge tone="success" label={t('status.open')} />;
  }
  if (store.nextOpensAt === null) {
    return <StatusBadge tone="danger" label={t('status.closed')} />;
  }
  const time = formatDate(store.nextOpensAt, 'time');
  const label =
    differenceInHours(store.nextOpensAt, Date.now()) < 24
      ? t('status.opensAt', {time})
      : t('status.opensOn', {time, weekday: formatDate(store.nextOpensAt, 'weekday')});
  return <StatusBadge tone="warning" label={label} />;
}
