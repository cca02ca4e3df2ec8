import {calculateDistanceKm} from '@gallihaat/models/geo';
import type {Store} from '@gallihaat/models/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {FormTextField} from '../../../components/FormTextField';
import {PickerField} from '../../../components/PickerField';
import {SectionTitle} from '../../../components/SectionTitle';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatters} from '../../../hooks/useFormatters';
import type {FulfilmentForm} from '../useFulfilmentForm';
import {DeliveryPointSheet} from './DeliveryPointSheet';

interface FulfilmentSectionProps {
  store: Store;
  fulfilment: FulfilmentForm;
}

export function FulfilmentSection({store, fulfilment}: FulfilmentSectionProps): React.JSX.Element {
  const {t} = useTranslation(['checkout', 'terms']);
  const {formatDistance} = useFormatters();
  const [isChoosingPoint, setIsChoosingPoint] = useState(false);
  const {form, modes, mode, setMode, deliveryPoint, isOutOfRange} = fulfilment;
  const distances = {
    radius: formatDistance(store.deliveryRadiusKm),
    distance: formatDistance(calculateDistanceKm(store, deliveryPoint)),
  };

  return (
    <>
      <SectionTitle title={t('fulfilment.title')} />
      {modes.length > 1 && (
        <SegmentedControl
          label={t('fulfilment.title')}
          options={modes.map(value => ({value, label: t(`terms:fulfilments.${value}`)}))}
          value={mode}
          onChange={setMode}
        />
      )}
      <AppText variant="secondary" tone="muted">
        {t(`fulfilment.hints.${mode}`, distances)}
      </AppText>
      {mode === 'delivery' && (
        <PickerField
          label={t('fulfilment.point')}
          icon="map-marker-outline"
          valueLabel={deliveryPoint.locality || t('fulfilment.pinnedPoint')}
          errorMessage={isOutOfRange ? t('fulfilment.outOfRange', distances) : undefined}
          onPress={() => setIsChoosingPoint(true)}
        />
      )}
      {mode !== 'pickup' && (
        <FormTextField
          control={form.control}
          name="address"
          label={t('fulfilment.address')}
          placeholder={t(`fulfilment.addressPlaceholders.${mode}`)}
          autoComplete="street-address"
          multiline
        />
      )}
      {mode === 'courier' && (
        <FormTextField
          control={form.control}
          name="pincode"
          label={t('fulfilment.pincode')}
          autoComplete="postal-code"
          keyboardType="number-pad"
        />
      )}
      {isChoosingPoint && (
        <DeliveryPointSheet
          initialPoint={deliveryPoint}
          onSave={point => form.setValue('deliveryPoint', point)}
          onClose={() => setIsChoosingPoint(false)}
        />
      )}
    </>
  );
}
