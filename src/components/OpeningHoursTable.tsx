import type {OpeningHours} from '@gallihaat/models/openingHours';
import {formatWeeklyHours, type HoursLabels} from '@gallihaat/models/weeklyHours';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppSelector} from '../hooks/reduxHooks';
import {AppText} from './AppText';

export function useHoursLabels(): HoursLabels {
  const {t} = useTranslation('stores');
  return {closed: t('status.closed'), allDay: t('hours.allDay')};
}

export function OpeningHoursTable({hours}: {hours: OpeningHours}): React.JSX.Element {
  const {t} = useTranslation('terms');
  const language = useAppSelector(state => state.preferences.language);
  const rows = formatWeeklyHours(hours, t, language, useHoursLabels());

  return (
    <View className="gap-1">
      {rows.map(row => (
        <View key={row.days} className="flex-row justify-between gap-3">
          <AppText variant="strong">{row.days}</AppText>
          <AppText className="shrink text-right">{row.times.join('\n')}</AppText>
        </View>
      ))}
    </View>
  );
}
