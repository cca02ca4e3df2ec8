import type {SalesTotals, StoreDashboard} from '@gallihaat/models/dashboard';
import {formatMoney} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StatusBadge} from '../../../components/StatusBadge';
import {useSalesDescription} from '../useSalesDescription';

interface PeriodTotalsProps {
  label: string;
  totals: SalesTotals;
}

function TodayTotals({label, totals}: PeriodTotalsProps): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const describeSales = useSalesDescription();
  return (
    <View accessible role="group" aria-label={describeSales(label, totals)} aria-live="polite">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="total" maxFontSizeMultiplier={1.4}>
          {formatMoney(totals.salesMinor)}
        </AppText>
        <StatusBadge
          tone="success"
          icon="receipt-text-outline"
          label={t('orderCount', {count: totals.orderCount})}
        />
      </View>
    </View>
  );
}

function PeriodTotalsTile({label, totals}: PeriodTotalsProps): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const describeSales = useSalesDescription();
  return (
    <View
      accessible
      role="group"
      aria-label={describeSales(label, totals)}
      className="min-w-[45%] grow rounded-control bg-accent/10 px-3 py-2">
      <AppText variant="label" tone="accent">
        {label}
      </AppText>
      <AppText variant="title">{formatMoney(totals.salesMinor)}</AppText>
      <AppText variant="secondary">{t('orderCount', {count: totals.orderCount})}</AppText>
    </View>
  );
}

export function SalesTotalsCard({dashboard}: {dashboard: StoreDashboard}): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  return (
    <Card className="gap-2 p-4">
      <TodayTotals label={t('periods.today')} totals={dashboard.today} />
      <View className="flex-row flex-wrap gap-2">
        <PeriodTotalsTile label={t('periods.last7Days')} totals={dashboard.last7Days} />
        <PeriodTotalsTile label={t('periods.last30Days')} totals={dashboard.last30Days} />
      </View>
    </Card>
  );
}
