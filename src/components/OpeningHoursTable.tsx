import type {OpeningHours} from '@gallihaat/models/openingHours';
import {formatWeeklyHours} from '@gallihaat/models/weeklyHours';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppSelector} from '../hooks/reduxHooks';
import {AppText} from './AppText';

export function OpeningHoursTable({hours}: {hours: OpeningHours}): React.JSX.Element {
  const {t} = useTranslation('stores');
  const {t: translateTerm} = useTranslation('terms');
  const language = useAppSelector(state => state.preferences.language);
  const rows = formatWeeklyHours(hours, translateTerm, language, {
    closed: t('status.closed'),
    allDay: t('hours.allDay'),
  });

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
