import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import type {IconAction} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {selectCart} from '../../features/cartsSlice';
import {useAppSelector} from '../../hooks/reduxHooks';
import {useCartEditor} from '../../hooks/useCartEditor';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetStoreQuery} from '../../services/storesApi';
import {CheckoutForm} from './components/CheckoutForm';

export function CartScreen({navigation, route}: StackScreenProps<'Cart'>): React.JSX.Element {
  const {storeId} = route.params;
  const {t} = useTranslation('checkout');
  const storeQuery = useGetStoreQuery(storeId);
  const cart = useAppSelector(state => selectCart(state, storeId));
  const {removeLines} = useCartEditor(storeId);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const isEmpty = cart.lines.length === 0;

  function openStore(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'Storefront') {
      navigation.goBack();
    } else {
      navigation.replace('Storefront', {storeId});
    }
  }

  function removeAllLines(): void {
    removeLines(cart.lines);
    setIsConfirmingClear(false);
  }

  const actions: IconAction[] = [
    {icon: 'cart-plus', label: t('addMore'), onPress: openStore},
    {
      icon: 'trash-can-outline',
      label: t('clear.action'),
      onPress: () => setIsConfirmingClear(true),
    },
  ];

  return (
    <Screen
      title={t('title')}
      subtitle={storeQuery.currentData?.name}
      actions={isEmpty || cart.pendingOrder ? [] : actions}>
      {isEmpty ? (
        <EmptyState
          icon="cart-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{label: t('goToStore'), onPress: openStore}}
        />
      ) : (
        <CheckoutForm storeId={storeId} storeQuery={storeQuery} cart={cart} />
      )}
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('clear.title')}
          message={t('clear.message')}
          action={{label: t('clear.action'), onPress: removeAllLines}}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
