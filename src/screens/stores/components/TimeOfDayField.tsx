import {getMinuteOfDay} from '@gallihaat/models/openingHours';
import {formatTimeOfDay} from '@gallihaat/models/weeklyHours';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ChipGroup} from '../../../components/ChipGroup';
import {FieldFrame, type FieldFrameProps} from '../../../components/FieldFrame';
import {PickerField} from '../../../components/PickerField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet} from '../../../components/Sheet';
import {useAppSelector} from '../../../hooks/reduxHooks';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

// On a 12-hour clock, 12 is hour 0 of its half of the day.
const HOUR_OPTIONS = Array.from({length: 12}, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}));
const MINUTE_OPTIONS = [0, 15, 30, 45].map(value => ({value, label: `:${padNumber(value)}`}));

interface TimeOfDayFieldProps extends FieldFrameProps {
  /** `HH:mm` */
  value: string;
  onChange: (timeOfDay: string) => void;
}

function TimeOfDaySheet({
  label,
  value,
  onChange,
  onClose,
}: TimeOfDayFieldProps & {onClose: () => void}): React.JSX.Element {
  const {t} = useTranslation('stores');
  const language = useAppSelector(state => state.preferences.language);
  const initialHour = Math.floor(getMinuteOfDay(value) / 60);
  const [meridiem, setMeridiem] = useState(initialHour < 12 ? 'am' : 'pm');
  const [hour, setHour] = useState(initialHour % 12);
  const [minute, setMinute] = useState(getMinuteOfDay(value) % 60);
  const timeOfDay = `${padNumber(meridiem === 'am' ? hour : hour + 12)}:${padNumber(minute)}`;

  function confirmTime(): void {
    onChange(timeOfDay);
    onClose();
  }

  return (
    <Sheet
      title={label}
      action={{label: t('hours.setTime'), onPress: confirmTime}}
      onClose={onClose}>
      <AppText
        accessibilityLiveRegion="polite"
        variant="total"
        tone="accent"
        className="text-center">
        {formatTimeOfDay(timeOfDay, language)}
      </AppText>
      <SegmentedControl
        label={t('hours.meridiem')}
        options={[
          {value: 'am', label: t('hours.am')},
          {value: 'pm', label: t('hours.pm')},
        ]}
        value={meridiem}
        onChange={setMeridiem}
      />
      <FieldFrame label={t('hours.hour')}>
        <ChipGroup label={t('hours.hour')} options={HOUR_OPTIONS} value={hour} onChange={setHour} />
      </FieldFrame>
      <FieldFrame label={t('hours.minute')}>
        <ChipGroup
          label={t('hours.minute')}
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={setMinute}
        />
      </FieldFrame>
    </Sheet>
  );
}

export function TimeOfDayField({
  value,
  onChange,
  ...frameProps
}: TimeOfDayFieldProps): React.JSX.Element {
  const language = useAppSelector(state => state.preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...frameProps}
        valueLabel={formatTimeOfDay(value, language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeOfDaySheet
          label={frameProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
