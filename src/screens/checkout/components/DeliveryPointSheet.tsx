import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LocationField} from '../../../components/LocationField';
import {LocationMap} from '../../../components/LocationMap';
import {Sheet} from '../../../components/Sheet';
import type {NamedLocation} from '../../../utils/fieldSchemas';

interface DeliveryPointSheetProps {
  initialPoint: NamedLocation;
  onSave: (point: NamedLocation) => void;
  onClose: () => void;
}

export function DeliveryPointSheet({
  initialPoint,
  onSave,
  onClose,
}: DeliveryPointSheetProps): React.JSX.Element {
  const {t} = useTranslation(['checkout', 'common']);
  const [point, setPoint] = useState(initialPoint);

  function savePoint(): void {
    onSave(point);
    onClose();
  }

  return (
    <Sheet
      title={t('fulfilment.point')}
      onClose={onClose}
      action={{label: t('common:save'), onPress: savePoint}}>
      <LocationField label={t('fulfilment.area')} value={point} onChange={setPoint} />
      <LocationMap
        label={t('fulfilment.map')}
        coordinates={point}
        onChange={coordinates => setPoint({...point, ...coordinates})}
      />
    </Sheet>
  );
}
