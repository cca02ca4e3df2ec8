import {getStartOfDay} from '@gallihaat/models/calendar';
import type {DaySales} from '@gallihaat/models/dashboard';
import {formatMoney} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {usePalette} from '../../../context/colorSchemeContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSalesDescription} from '../useSalesDescription';

const PLOT_HEIGHT = 132;
const GRID_LINE_OFFSETS = [1, PLOT_HEIGHT / 2];
// A day without sales keeps a visible mark.
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.64;
const MIN_AXIS_MINOR = 10_000;
const MAX_WEEKDAY_LABEL_COUNT = 7;
// Odd, so that each date label is centred under the middle bar of its group.
const DAYS_PER_DATE_LABEL = 5;

/** Rounds the best day up to a round amount: ₹3,240 becomes ₹3,500. */
function calculateAxisMaximum(days: DaySales[]): number {
  const largestMinor = Math.max(MIN_AXIS_MINOR, ...days.map(day => day.salesMinor));
  const stepMinor = 10 ** Math.floor(Math.log10(largestMinor)) / 2;
  return Math.ceil(largestMinor / stepMinor) * stepMinor;
}

function DayAxis({days}: {days: DaySales[]}): React.JSX.Element {
  const {formatDate} = useFormatters();
  const labels =
    days.length <= MAX_WEEKDAY_LABEL_COUNT
      ? days.map(day => formatDate(getStartOfDay(day.date), 'weekday'))
      : days
          .filter((_, index) => index % DAYS_PER_DATE_LABEL === (DAYS_PER_DATE_LABEL - 1) / 2)
          .map(day => formatDate(getStartOfDay(day.date), 'dayMonth'));
  return (
    <View aria-hidden className="mt-1 flex-row">
      {labels.map(label => (
        <AppText
          key={label}
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center">
          {label}
        </AppText>
      ))}
    </View>
  );
}

interface DailySalesChartProps {
  days: DaySales[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function DailySalesChart({
  days,
  selectedIndex,
  onSelect,
}: DailySalesChartProps): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const palette = usePalette();
  const {formatDate} = useFormatters();
  const describeSales = useSalesDescription();
  const axisMaximumMinor = calculateAxisMaximum(days);
  const columnPercent = 100 / days.length;

  return (
    <View>
      <AppText aria-hidden variant="caption" tone="muted" className="px-2">
        {formatMoney(axisMaximumMinor)}
      </AppText>
      <View>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {GRID_LINE_OFFSETS.map(y => (
            <Line
              key={y}
              x1="0"
              x2="100%"
              y1={y}
              y2={y}
              stroke={palette.border}
              strokeDasharray="4 4"
            />
          ))}
          {days.map(({date, salesMinor}, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (salesMinor / axisMaximumMinor) * PLOT_HEIGHT);
            return (
              <Rect
                key={date}
                x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`}
                y={PLOT_HEIGHT - height}
                width={`${BAR_WIDTH_FRACTION * columnPercent}%`}
                height={height}
                rx={4}
                fill={palette.accent}
                fillOpacity={index === selectedIndex ? 1 : 0.6}
              />
            );
          })}
        </Svg>
        {/* Screen readers cannot focus an SVG shape, so a native control covers each column. */}
        <View role="radiogroup" aria-label={t('chart.title')} className="absolute inset-0 flex-row">
          {days.map((day, index) => (
            <Pressable
              key={day.date}
              role="radio"
              aria-checked={index === selectedIndex}
              aria-label={describeSales(formatDate(getStartOfDay(day.date), 'dayMonth'), day)}
              onPress={() => onSelect(index)}
              className="flex-1 rounded-badge active:bg-accent/10"
            />
          ))}
        </View>
      </View>
      <DayAxis days={days} />
    </View>
  );
}
