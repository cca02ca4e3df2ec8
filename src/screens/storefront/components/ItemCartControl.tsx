import type {StoreItem} from '@gallihaat/models/storeItem';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {CartLineSheet} from '../../../components/cart/CartLineSheet';
import {QuantityStepper} from '../../../components/cart/QuantityStepper';
import {buildItemLine} from '../../../features/cartLines';
import {selectCartLine} from '../../../features/cartsSlice';
import {useAppSelector} from '../../../hooks/reduxHooks';
import {useCartEditor} from '../../../hooks/useCartEditor';

/** Subscribes to the item's own cart line, so that a change of quantity re-renders one row. */
export function ItemCartControl({item}: {item: StoreItem}): React.JSX.Element {
  const {t} = useTranslation(['storefront', 'common']);
  const {storeId} = item;
  const cartLine = useAppSelector(state => selectCartLine(state, storeId, item.id));
  const {addLines} = useCartEditor(storeId);
  const [isEditing, setIsEditing] = useState(false);

  if (cartLine?.unit !== item.unit) {
    return (
      <AppButton
        variant="secondary"
        icon="plus"
        label={t('common:add')}
        accessibilityLabel={t('item.add', {name: item.name})}
        onPress={() => addLines([buildItemLine(item)])}
        className="min-w-24"
      />
    );
  }
  const line = buildItemLine(item, cartLine.qty, cartLine.note);
  return (
    <>
      <QuantityStepper storeId={storeId} line={line} onEdit={() => setIsEditing(true)} />
      {isEditing && (
        <CartLineSheet storeId={storeId} line={line} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
