import type {StoreItem} from '@gallihaat/models/storeItem';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {PersonalPriceBadge} from '../../../components/cart/PersonalPriceBadge';
import {IconButton} from '../../../components/IconButton';
import {SectionTitle} from '../../../components/SectionTitle';
import {StatusBadge} from '../../../components/StatusBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {ItemCartControl} from './ItemCartControl';

interface StoreItemRowProps {
  item: StoreItem;
  isReadOnly: boolean;
  hasCategoryTitle: boolean;
}

export const StoreItemRow = memo(function StoreItemCard({
  item,
  isReadOnly,
  hasCategoryTitle,
}: StoreItemRowProps): React.JSX.Element {
  const {t} = useTranslation(['storefront', 'checkout', 'terms']);
  const navigation = useNavigation();
  const {id: buyerId} = useCurrentUser();
  const {formatUnitPrice} = useFormatters();
  const tone = item.inStock ? 'foreground' : 'muted';

  function openChat(): void {
    navigation.navigate('Thread', {storeId: item.storeId, buyerId, storeItemId: item.id});
  }

  return (
    <View className="gap-2">
      {hasCategoryTitle && <SectionTitle title={t(`terms:itemCategories.${item.category}`)} />}
      <Card className="flex-row items-center gap-3 p-3">
        <Thumbnail photoUrl={item.photoUrl} icon={ITEM_CATEGORY_ICONS[item.category]} />
        <View className="flex-1 gap-1">
          <View className="flex-row">
            <View className="flex-1">
              <AppText variant="heading" tone={tone}>
                {item.name}
              </AppText>
              <PersonalPriceBadge {...item} listPriceMinor={item.priceMinor} />
            </View>
            {!isReadOnly && (
              <View className="-mb-1 -mr-2 -mt-3">
                <IconButton
                  icon="chat-question-outline"
                  tone="muted"
                  label={t('item.ask', {name: item.name})}
                  onPress={openChat}
                />
              </View>
            )}
          </View>
          <View className="flex-row flex-wrap items-center justify-end gap-x-2">
            <AppText variant="strong" tone={tone} className="min-w-14 flex-1">
              {formatUnitPrice(item.resolvedPriceMinor, item.unit)}
            </AppText>
            {!item.inStock && (
              <StatusBadge tone="danger" label={t('checkout:unavailable.out_of_stock')} />
            )}
            {item.inStock && !isReadOnly && <ItemCartControl item={item} />}
          </View>
        </View>
      </Card>
    </View>
  );
});
