import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LineSummary} from '../../../components/cart/LineSummary';
import {Icon} from '../../../components/Icon';
import {StatusBadge} from '../../../components/StatusBadge';
import type {ReviewRow} from '../reviewRows';

interface ReviewRowCardProps {
  row: ReviewRow;
  onPress: (row: ReviewRow) => void;
}

export const ReviewRowCard = memo(function EntryCard({
  row,
  onPress,
}: ReviewRowCardProps): React.JSX.Element {
  const {t} = useTranslation(['shoppingLists', 'checkout']);
  return (
    <Card onPress={() => onPress(row)} className="gap-2 p-3">
      <LineSummary line={row.line}>
        {row.line.note !== '' && <AppText variant="secondary">{row.line.note}</AppText>}
      </LineSummary>
      <View className="flex-row items-center gap-2 border-t border-border pt-2">
        <AppText variant="secondary" tone="muted" className="flex-1">
          {t('review.written', {text: row.text})}
        </AppText>
        {row.isOutOfStock && (
          <StatusBadge tone="danger" label={t('checkout:unavailable.out_of_stock')} />
        )}
        {row.isAssumed && <StatusBadge tone="warning" label={t('review.assumed')} />}
        <Icon name="pencil-outline" size={18} tone="accent" />
      </View>
    </Card>
  );
});
