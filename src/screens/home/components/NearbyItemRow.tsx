import type {NearbyItem} from '@gallihaat/models/itemSearch';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowCard} from '../../../components/RowCard';
import {StatusBadge} from '../../../components/StatusBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {useFormatters} from '../../../hooks/useFormatters';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';

export const NearbyItemRow = memo(function NearbyItemListRow({
  item,
}: {
  item: NearbyItem;
}): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const {formatDistance, formatUnitPrice} = useFormatters();
  const navigation = useNavigation();

  return (
    <RowCard
      title={item.name}
      subtitle={`${formatDistance(item.distanceKm)} · ${item.storeName}`}
      leading={<Thumbnail photoUrl={item.photoUrl} icon={ITEM_CATEGORY_ICONS[item.category]} />}
      onPress={() => navigation.navigate('Storefront', {storeId: item.storeId, query: item.name})}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="heading" tone="accent">
          {formatUnitPrice(item.resolvedPriceMinor, item.unit)}
        </AppText>
        {item.priceSource !== 'list' && (
          <StatusBadge tone="success" label={t('nearby.yourPrice')} />
        )}
        {!item.isStoreOpenNow && <StatusBadge tone="warning" label={t('nearby.closed')} />}
      </View>
    </RowCard>
  );
});
