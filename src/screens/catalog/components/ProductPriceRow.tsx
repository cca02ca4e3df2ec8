import type {StoreProduct} from '@gallihaat/models/storeItem';
import type {Unit} from '@gallihaat/models/units';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {OptionSheet} from '../../../components/OptionSheet';
import {StatusBadge} from '../../../components/StatusBadge';
import type {PriceEntry} from '../usePriceEntries';
import {useUnitOptions} from '../useUnitOptions';
import {PriceEntryCard, type PriceEntryProps} from './PriceEntryCard';

/** A product is added when its `priceText` is not empty. */
export interface ProductEntry extends PriceEntry {
  unit: Unit;
}

interface ProductPriceRowProps extends PriceEntryProps<ProductEntry> {
  product: StoreProduct;
  entry: ProductEntry | undefined;
}

function UnitButton({
  entry,
  isSaving,
  onChange,
}: PriceEntryProps<ProductEntry> & {entry: ProductEntry}): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'terms']);
  const unitOptions = useUnitOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('global.unitOf', {name: entry.name});
  const unitLabel = t(`terms:units.${entry.unit}`);

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${unitLabel}`}
        disabled={isSaving}
        onPress={openOptions}
        className="min-h-12 min-w-[72px] flex-row items-center justify-between active:opacity-60">
        <AppText
          variant="strong"
          tone="accent"
          maxFontSizeMultiplier={1.5}>{`/ ${unitLabel}`}</AppText>
        <Icon name="chevron-down" size={18} tone="accent" />
      </Pressable>
      {isOpen && (
        <OptionSheet
          label={label}
          options={unitOptions}
          value={entry.unit}
          onChange={unit => onChange({...entry, unit})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const ProductPriceRow = memo(function ProductPriceListRow({
  product,
  entry = {id: product.id, name: product.name, priceText: '', unit: product.defaultUnit},
  ...cardProps
}: ProductPriceRowProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'terms']);

  if (product.isCarried && entry.priceText === '') {
    return (
      <Card className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-3 py-2">
        <AppText variant="strong" tone="muted" className="shrink">
          {product.name}
        </AppText>
        <StatusBadge tone="success" icon="check" label={t('global.carried')} />
      </Card>
    );
  }
  return (
    <PriceEntryCard
      {...cardProps}
      entry={entry}
      trailing={<UnitButton {...cardProps} entry={entry} />}>
      <AppText variant="secondary" tone="muted" numberOfLines={1}>
        {t(`terms:itemCategories.${product.category}`)}
      </AppText>
    </PriceEntryCard>
  );
});
