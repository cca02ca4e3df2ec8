import type {Store} from '@gallihaat/models/store';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {LocationMap} from '../../../components/LocationMap';
import {OpeningHoursTable} from '../../../components/OpeningHoursTable';
import {SectionTitle} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/Sheet';
import {useFormatters} from '../../../hooks/useFormatters';

interface StoreDetailsSheetProps {
  store: Store;
  onClose: () => void;
}

export function StoreDetailsSheet({store, onClose}: StoreDetailsSheetProps): React.JSX.Element {
  const {t} = useTranslation('storefront');
  const {formatDistance} = useFormatters();

  return (
    <Sheet title={t('details.title')} onClose={onClose}>
      <OpeningHoursTable hours={store.hours} />
      <SectionTitle title={t('details.location')} />
      <LocationMap
        label={t('details.map', {name: store.name})}
        coordinates={store}
        radiusKm={store.deliveryRadiusKm}
      />
      <AppText>
        {store.deliveryRadiusKm > 0
          ? t('details.deliveryRadius', {radius: formatDistance(store.deliveryRadiusKm)})
          : t('details.noDelivery')}
      </AppText>
    </Sheet>
  );
}
