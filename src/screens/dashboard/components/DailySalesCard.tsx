import {getStartOfDay} from '@gallihaat/models/calendar';
import type {DaySales} from '@gallihaat/models/dashboard';
import {formatMoney} from '@gallihaat/models/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChipGroup} from '../../../components/ChipGroup';
import {IconButton} from '../../../components/IconButton';
import {useFormatters} from '../../../hooks/useFormatters';
import {DailySalesChart} from './DailySalesChart';

const DAY_COUNTS = [7, 30];

function SelectedDaySales({day}: {day: DaySales}): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const {formatDate} = useFormatters();
  const startOfDay = getStartOfDay(day.date);
  const dateLabel = `${formatDate(startOfDay, 'weekday')}, ${formatDate(startOfDay, 'dayMonth')}`;
  return (
    <View accessible aria-live="polite" className="flex-1 items-center">
      <AppText variant="title" tone="accent">
        {formatMoney(day.salesMinor)}
      </AppText>
      <AppText variant="secondary" tone="muted" className="text-center">
        {`${dateLabel} · ${t('orderCount', {count: day.orderCount})}`}
      </AppText>
    </View>
  );
}

export function DailySalesCard({dailySales}: {dailySales: DaySales[]}): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const [dayCount, setDayCount] = useState(7);
  const [selectedIndex, setSelectedIndex] = useState(dayCount - 1);
  const days = dailySales.slice(-dayCount);
  const selectedDay = days[selectedIndex];

  function changeDayCount(newDayCount: number): void {
    setDayCount(newDayCount);
    setSelectedIndex(newDayCount - 1);
  }

  return (
    <View className="rounded-chart border border-border bg-surface px-2 pb-3 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-2">
        <AppText role="heading" variant="heading">
          {t('chart.title')}
        </AppText>
        <ChipGroup
          label={t('chart.period')}
          options={DAY_COUNTS.map(value => ({value, label: t('chart.days', {value})}))}
          value={dayCount}
          onChange={changeDayCount}
        />
      </View>
      {/* The 30-day bars are narrower than a thumb, so the arrows also reach every day. */}
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('chart.previousDay')}
          isDisabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        {selectedDay && <SelectedDaySales day={selectedDay} />}
        <IconButton
          icon="chevron-right"
          label={t('chart.nextDay')}
          isDisabled={selectedIndex === days.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <DailySalesChart days={days} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </View>
  );
}
