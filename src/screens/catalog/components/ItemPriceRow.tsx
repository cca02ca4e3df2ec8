import {formatAmountInput} from '@gallihaat/models/money';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {useFormatters} from '../../../hooks/useFormatters';
import type {PriceEntry} from '../usePriceEntries';
import {PriceEntryCard, type PriceEntryProps} from './PriceEntryCard';
import {StockSwitch} from './StockSwitch';

/** An empty `priceText` keeps the price, and an undefined `inStock` keeps the stock. */
export interface ItemEntry extends PriceEntry {
  inStock?: boolean;
}

interface ItemPriceRowProps extends PriceEntryProps<ItemEntry> {
  item: StoreItem;
  entry: ItemEntry | undefined;
}

export const ItemPriceRow = memo(function ItemPriceListRow({
  item,
  entry = {id: item.id, name: item.name, priceText: ''},
  ...cardProps
}: ItemPriceRowProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const {formatUnitPrice} = useFormatters();
  const inStock = entry.inStock ?? item.inStock;

  function changeStock(newInStock: boolean): void {
    cardProps.onChange({...entry, inStock: newInStock === item.inStock ? undefined : newInStock});
  }

  return (
    <PriceEntryCard
      {...cardProps}
      entry={entry}
      placeholder={formatAmountInput(item.priceMinor)}
      trailing={
        <StockSwitch
          itemName={item.name}
          inStock={inStock}
          isDisabled={cardProps.isSaving}
          onChange={changeStock}
        />
      }>
      <AppText variant="secondary" tone="muted">
        {formatUnitPrice(item.priceMinor, item.unit)}
      </AppText>
      {!inStock && (
        <AppText variant="caption" tone="danger">
          {t('outOfStock')}
        </AppText>
      )}
    </PriceEntryCard>
  );
});
