import {getStartOfDay, type CalendarDate} from '@gallihaat/models/calendar';
import {getLocaleTag} from '@gallihaat/models/language';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppColorScheme} from '../context/colorSchemeContext';
import {usePlatformServices} from '../context/platformContext';
import {useAppSelector} from '../hooks/reduxHooks';
import {useFormatters} from '../hooks/useFormatters';
import type {FieldFrameProps} from './FieldFrame';
import {PickerField} from './PickerField';

interface DateFieldProps extends FieldFrameProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {DatePicker} = usePlatformServices();
  const {formatDate} = useFormatters();
  const colorScheme = useAppColorScheme();
  const language = useAppSelector(state => state.preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...frameProps}
        icon="calendar-outline"
        valueLabel={formatDate(getStartOfDay(value), 'date')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={getLocaleTag(language)}
          colorScheme={colorScheme}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
