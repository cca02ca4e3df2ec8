import {TOP_ITEMS_ORDER_LIMIT, type StoreDashboard} from '@gallihaat/models/dashboard';
import {formatMoney} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useFormatters} from '../../../hooks/useFormatters';

export function TopItemsCard({dashboard}: {dashboard: StoreDashboard}): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const {formatQuantity} = useFormatters();

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('topItems.title')}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {dashboard.last30Days.orderCount > TOP_ITEMS_ORDER_LIMIT
            ? t('topItems.latestOrders', {limit: TOP_ITEMS_ORDER_LIMIT})
            : t('topItems.last30Days')}
        </AppText>
      </View>
      {dashboard.topItems.map((item, index) => (
        <View key={index} accessible className="flex-row items-center gap-3">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-tile bg-accent/10">
            <AppText variant="heading" tone="accent">
              {index + 1}
            </AppText>
          </View>
          <View className="flex-1">
            <AppText variant="strong" numberOfLines={2}>
              {item.name}
            </AppText>
            <AppText variant="secondary" tone="muted">
              {formatQuantity(item.qty, item.unit)}
            </AppText>
          </View>
          <AppText variant="heading">{formatMoney(item.salesMinor)}</AppText>
        </View>
      ))}
    </Card>
  );
}
