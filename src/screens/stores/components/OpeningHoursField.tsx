import {
  listTimeRanges,
  WEEKDAYS,
  type OpeningHours,
  type Weekday,
} from '@gallihaat/models/openingHours';
import {formatTimeRanges} from '@gallihaat/models/weeklyHours';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ChipGroup} from '../../../components/ChipGroup';
import {MenuRow} from '../../../components/MenuRow';
import {OpeningHoursTable, useHoursLabels} from '../../../components/OpeningHoursTable';
import {useAppSelector} from '../../../hooks/reduxHooks';
import {buildPresetHours, findMatchingPreset, HOUR_PRESETS} from '../hourPresets';
import {DayHoursSheet} from './DayHoursSheet';

interface OpeningHoursFieldProps {
  value: OpeningHours;
  onChange: (hours: OpeningHours) => void;
}

function WeekdayRows({value, onChange}: OpeningHoursFieldProps): React.JSX.Element {
  const {t} = useTranslation('stores');
  const language = useAppSelector(state => state.preferences.language);
  const hoursLabels = useHoursLabels();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  return (
    <>
      {WEEKDAYS.map(weekday => {
        const times = formatTimeRanges(listTimeRanges(value, weekday), language, hoursLabels);
        return (
          <MenuRow
            key={weekday}
            label={t(`hours.weekdays.${weekday}`)}
            description={times.join(', ')}
            onPress={() => setEditedWeekday(weekday)}
          />
        );
      })}
      {editedWeekday !== null && (
        <DayHoursSheet
          hours={value}
          weekday={editedWeekday}
          onChange={onChange}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}

export function OpeningHoursField({value, onChange}: OpeningHoursFieldProps): React.JSX.Element {
  const {t} = useTranslation('stores');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ChipGroup
        label={t('sections.hours')}
        options={HOUR_PRESETS.map(preset => ({value: preset, label: t(`hours.presets.${preset}`)}))}
        value={findMatchingPreset(value)}
        onChange={preset => onChange(buildPresetHours(preset))}
      />
      {isExpanded ? (
        <WeekdayRows value={value} onChange={onChange} />
      ) : (
        <>
          <OpeningHoursTable hours={value} />
          <AppButton
            variant="secondary"
            icon="clock-edit-outline"
            label={t('hours.editDays')}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </>
  );
}
