import type {Store} from '@gallihaat/models/store';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {useFormatters} from '../../../hooks/useFormatters';

export function StoreClosedBanner({store}: {store: Store}): React.JSX.Element | null {
  const {t} = useTranslation('checkout');
  const {formatDate} = useFormatters();
  if (store.isOpenNow) {
    return null;
  }
  if (!store.isOpen) {
    return <AlertBanner tone="danger" icon="store-off-outline" message={t('closed.noOrders')} />;
  }
  const message = store.nextOpensAt
    ? t('closed.opensAt', {time: formatDate(store.nextOpensAt, 'dayMonthTime')})
    : t('closed.outsideHours');
  return <AlertBanner tone="warning" icon="clock-outline" message={message} />;
}
