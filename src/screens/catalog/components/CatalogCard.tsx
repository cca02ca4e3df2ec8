import type {StoreItem} from '@gallihaat/models/storeItem';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StatusBadge} from '../../../components/StatusBadge';
import {Thumbnail} from '../../../components/Thumbnail';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSetItemStockMutation} from '../../../services/catalogApi';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {StockSwitch} from './StockSwitch';

interface CatalogCardProps {
  item: StoreItem;
  onEdit: (item: StoreItem) => void;
}

export const CatalogCard = memo(function CatalogGridCell({
  item,
  onEdit,
}: CatalogCardProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const {formatUnitPrice} = useFormatters();
  const showErrorToast = useShowErrorToast();
  const [setItemStock, {isLoading}] = useSetItemStockMutation();

  async function changeStock(inStock: boolean): Promise<void> {
    const {error} = await setItemStock({storeId: item.storeId, itemId: item.id, inStock});
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <View className="w-1/2 px-1.5">
      <Card className="grow">
        <Pressable
          role="button"
          accessibilityHint={t('sheet.editTitle')}
          onPress={() => onEdit(item)}
          className="grow active:opacity-70">
          <Thumbnail
            photoUrl={item.photoUrl}
            icon={ITEM_CATEGORY_ICONS[item.category]}
            iconSize={40}
            className={`h-24 ${item.inStock ? '' : 'opacity-40'}`}
          />
          <View className="grow justify-between px-3 py-2">
            <AppText variant="strong" numberOfLines={2}>
              {item.name}
            </AppText>
            <AppText variant="heading" tone="accent">
              {formatUnitPrice(item.priceMinor, item.unit)}
            </AppText>
          </View>
          {item.autoAdded && (
            <View className="absolute left-2 top-2 max-w-[90%] rounded-badge bg-surface">
              <StatusBadge tone="warning" icon="auto-fix" label={t('autoAdded')} />
            </View>
          )}
        </Pressable>
        {/* One request at a time, so that two taps cannot reach the server out of order. */}
        <StockSwitch
          hasCaption
          itemName={item.name}
          inStock={item.inStock}
          isDisabled={isLoading}
          onChange={changeStock}
          className="border-t border-border px-3"
        />
      </Card>
    </View>
  );
});
