import {
  hasOverlappingRanges,
  listTimeRanges,
  MAX_PERIODS_PER_DAY,
  replaceTimeRanges,
  WEEKDAYS,
  type OpeningHours,
  type TimeRange,
  type Weekday,
} from '@gallihaat/models/openingHours';
import {areTimeRangesEqual} from '@gallihaat/models/weeklyHours';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {Chip} from '../../../components/Chip';
import {FieldFrame} from '../../../components/FieldFrame';
import {FormSheet} from '../../../components/FormSheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {PRESET_RANGES} from '../hourPresets';
import {TimeRangeFields} from './TimeRangeFields';

const ADDED_RANGE: TimeRange = {opensAt: '16:00', closesAt: '21:00'};

interface DayHoursSheetProps {
  hours: OpeningHours;
  weekday: Weekday;
  onChange: (hours: OpeningHours) => void;
  onClose: () => void;
}

export function DayHoursSheet({
  hours,
  weekday,
  onChange,
  onClose,
}: DayHoursSheetProps): React.JSX.Element {
  const {t} = useTranslation(['stores', 'common', 'terms']);
  const initialRanges = listTimeRanges(hours, weekday);
  const [ranges, setRanges] = useState(initialRanges);
  const [otherWeekdays, setOtherWeekdays] = useState<Weekday[]>([]);
  const hasOverlap = hasOverlappingRanges(ranges);

  function setDayOpen(isOpen: boolean): void {
    const openRanges = initialRanges.length > 0 ? initialRanges : PRESET_RANGES.standard;
    setRanges(isOpen ? openRanges : []);
  }

  function replaceRange(changedIndex: number, changedRange: TimeRange): void {
    setRanges(ranges.map((range, index) => (index === changedIndex ? changedRange : range)));
  }

  function removeRange(removedIndex: number): void {
    setRanges(ranges.filter((_, index) => index !== removedIndex));
  }

  function toggleWeekday(day: Weekday): void {
    setOtherWeekdays(days =>
      days.includes(day) ? days.filter(other => other !== day) : [...days, day],
    );
  }

  function applyRanges(): void {
    onChange(replaceTimeRanges(hours, [weekday, ...otherWeekdays], ranges));
    onClose();
  }

  return (
    <FormSheet
      title={t(`hours.weekdays.${weekday}`)}
      isDirty={otherWeekdays.length > 0 || !areTimeRangesEqual(ranges, initialRanges)}
      action={{label: t('common:done'), isDisabled: hasOverlap, onPress: applyRanges}}
      onClose={onClose}>
      <SwitchRow label={t('hours.openOnDay')} value={ranges.length > 0} onChange={setDayOpen} />
      {ranges.map((range, index) => (
        <TimeRangeFields
          key={index}
          range={range}
          onChange={changedRange => replaceRange(index, changedRange)}
          onRemove={ranges.length > 1 ? () => removeRange(index) : undefined}
        />
      ))}
      {hasOverlap && <AlertBanner tone="warning" message={t('hours.overlap')} />}
      {ranges.length > 0 && ranges.length < MAX_PERIODS_PER_DAY && (
        <AppButton
          variant="secondary"
          icon="plus"
          label={t('hours.addPeriod')}
          onPress={() => setRanges([...ranges, ADDED_RANGE])}
        />
      )}
      <FieldFrame label={t('hours.copyTo')}>
        <View className="flex-row flex-wrap gap-x-1">
          {WEEKDAYS.filter(day => day !== weekday).map(day => (
            <Chip
              key={day}
              label={t(`terms:weekdays.${day}`)}
              isSelected={otherWeekdays.includes(day)}
              onPress={() => toggleWeekday(day)}
            />
          ))}
        </View>
      </FieldFrame>
    </FormSheet>
  );
}
