import type {TimeRange} from '@gallihaat/models/openingHours';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {TimeOfDayField} from './TimeOfDayField';

interface TimeRangeFieldsProps {
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  onRemove?: () => void;
}

export function TimeRangeFields({
  range,
  onChange,
  onRemove,
}: TimeRangeFieldsProps): React.JSX.Element {
  const {t} = useTranslation('stores');
  return (
    <View className="flex-row items-start gap-2">
      <TimeOfDayField
        label={t('hours.opensAt')}
        value={range.opensAt}
        onChange={opensAt => onChange({...range, opensAt})}
        className="flex-1"
      />
      <TimeOfDayField
        label={t('hours.closesAt')}
        hint={range.closesAt <= range.opensAt ? t('hours.nextDay') : undefined}
        value={range.closesAt}
        onChange={closesAt => onChange({...range, closesAt})}
        className="flex-1"
      />
      {onRemove && (
        <View className="-mr-2 mt-7">
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('hours.removePeriod')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}
