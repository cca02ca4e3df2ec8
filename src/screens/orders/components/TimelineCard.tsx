import {formatMoney} from '@gallihaat/models/money';
import type {OrderDetail} from '@gallihaat/models/order';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {useFormatters} from '../../../hooks/useFormatters';

export function TimelineCard({order}: {order: OrderDetail}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {formatDate} = useFormatters();

  return (
    <Card>
      <SectionTitle title={t('timeline.title')} />
      <View>
        {order.events.map((event, index) => {
          const isLast = index === order.events.length - 1;
          const actor = t(`timeline.actors.${event.role === order.role ? 'self' : event.role}`);
          const amount = formatMoney(event.amountMinor ?? 0);
          return (
            <View key={index} accessible className="flex-row gap-3">
              <View className="items-center">
                <View
                  className={`my-1.5 h-3 w-3 rounded-full ${isLast ? 'bg-accent' : 'bg-muted'}`}
                />
                {!isLast && <View className="w-0.5 flex-1 bg-border" />}
              </View>
              <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
                <AppText variant="strong">{t(`timeline.events.${event.action}`, {amount})}</AppText>
                <AppText variant="secondary" tone="muted">
                  {`${actor} · ${formatDate(event.createdAt, 'dayMonthTime')}`}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
