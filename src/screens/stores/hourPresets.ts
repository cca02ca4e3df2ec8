import {
  replaceTimeRanges,
  WEEKDAYS,
  type OpeningHours,
  type TimeRange,
} from '@gallihaat/models/openingHours';
import {areTimeRangesEqual, groupWeekdays} from '@gallihaat/models/weeklyHours';

export const HOUR_PRESETS = ['standard', 'extended', 'afternoonBreak', 'allDay'] as const;
type HourPreset = (typeof HOUR_PRESETS)[number];

export const PRESET_RANGES: Record<HourPreset, TimeRange[]> = {
  standard: [{opensAt: '09:00', closesAt: '21:00'}],
  extended: [{opensAt: '07:00', closesAt: '22:00'}],
  afternoonBreak: [
    {opensAt: '09:00', closesAt: '13:00'},
    {opensAt: '16:00', closesAt: '21:00'},
  ],
  allDay: [{opensAt: '00:00', closesAt: '00:00'}],
};

export function buildPresetHours(preset: HourPreset): OpeningHours {
  return replaceTimeRanges([], WEEKDAYS, PRESET_RANGES[preset]);
}

export function findMatchingPreset(hours: OpeningHours): HourPreset | undefined {
  const groups = groupWeekdays(hours);
  return HOUR_PRESETS.find(preset =>
    groups.every(group => areTimeRangesEqual(group.ranges, PRESET_RANGES[preset])),
  );
}
