import type {PaymentMethod} from '@gallihaat/models/order';
import {getLineKey} from '@gallihaat/models/quote';
import type {Store} from '@gallihaat/models/store';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText, MAX_CONTROL_FONT_SCALE} from '../../../components/AppText';
import {TotalActionRow} from '../../../components/cart/TotalActionRow';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FooterBar} from '../../../components/FooterBar';
import {ScrollContent} from '../../../components/ScrollContent';
import {useIsOnline} from '../../../context/networkStatusContext';
import {countRequestLines, getLineInput} from '../../../features/cartLines';
import type {Cart} from '../../../features/cartsSlice';
import {useCartQuote} from '../../../hooks/useCartQuote';
import {getDisplayableData, type QueryResult} from '../../../services/queryResult';
import {useFulfilmentForm} from '../useFulfilmentForm';
import {useOrderSubmission} from '../useOrderSubmission';
import {useUpiAppCheck} from '../useUpiAppCheck';
import {CartLineRow} from './CartLineRow';
import {FulfilmentSection} from './FulfilmentSection';
import {PaymentSection} from './PaymentSection';
import {QuoteTotalsCard} from './QuoteTotalsCard';
import {RefusalSheet} from './RefusalSheet';
import {StoreClosedBanner} from './StoreClosedBanner';

interface CheckoutFormProps {
  storeId: string;
  storeQuery: QueryResult<Store>;
  cart: Cart;
}

export function CheckoutForm({storeId, storeQuery, cart}: CheckoutFormProps): React.JSX.Element {
  const {t} = useTranslation(['checkout', 'terms']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const checkUpiApp = useUpiAppCheck();
  const store = getDisplayableData(storeQuery);
  const {query, quote, quotedLines, totals} = useCartQuote(storeId, cart, store?.offers);
  const fulfilment = useFulfilmentForm(store);
  const submission = useOrderSubmission(cart.pendingOrder, quote);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('cash');

  const methods = query.currentData?.paymentMethods ?? ['cash'];
  const requestLineCount = countRequestLines(cart.lines);
  const isPending = cart.pendingOrder !== null;
  const isUnconfirmed = isPending && !submission.isSubmitting;
  const isEstimate = !isPending && (!isOnline || query.error !== undefined);

  function refreshCart(): Promise<unknown> {
    return Promise.all([storeQuery.refetch(), query.refetch()]);
  }

  function selectMethod(method: PaymentMethod): void {
    setPaymentMethod(method);
    if (method === 'upi') {
      checkUpiApp();
    }
  }

  const placeOrder = fulfilment.form.handleSubmit(async destination => {
    if (quote && (paymentMethod !== 'upi' || (await checkUpiApp()))) {
      Keyboard.dismiss();
      const fields = {
        storeId,
        lines: cart.lines.map(getLineInput),
        ...fulfilment.buildOrderFields(destination),
        paymentMethod,
        expectedTotalMinor: quote.totalMinor,
      };
      await submission.placeOrder(fields, quote);
    }
  });

  function getDisabledReason(): string | null {
    if (isUnconfirmed) {
      return t('pending.message');
    }
    if (!isOnline) {
      return t('disabled.offline');
    }
    if (store && !store.isOpen) {
      return t('disabled.closed');
    }
    if (quotedLines.some(({quoteLine}) => quoteLine?.isUnavailable)) {
      return t('disabled.unavailable');
    }
    if (!methods.includes(paymentMethod)) {
      return t('disabled.paymentMethod');
    }
    return fulfilment.isOutOfRange ? t('disabled.outOfRange') : null;
  }
  const disabledReason = getDisabledReason();

  const action = isUnconfirmed
    ? {label: t('pending.check'), onPress: submission.checkPendingOrder, requiresNetwork: true}
    : {
        label: t('placeOrder'),
        onPress: placeOrder,
        isLoading: submission.isSubmitting,
        isDisabled: !store || !quote || disabledReason !== null,
      };

  return (
    <>
      <ScrollContent onRefresh={refreshCart}>
        {store && <StoreClosedBanner store={store} />}
        {quotedLines.map(quotedLine => (
          <CartLineRow
            key={getLineKey(quotedLine.line)}
            storeId={storeId}
            isLocked={isUnconfirmed}
            {...quotedLine}
          />
        ))}
        <QuoteTotalsCard
          totals={totals}
          isEstimate={isEstimate}
          requestLineCount={requestLineCount}
        />
        {store && isUnconfirmed && (
          <AppButton
            variant="secondary"
            label={t('pending.viewOrders')}
            onPress={() => navigation.navigate('StoreOrders', {storeId, storeName: store.name})}
          />
        )}
        {store && !isUnconfirmed && (
          <View className="gap-3" pointerEvents={isPending ? 'none' : 'auto'}>
            <FulfilmentSection store={store} fulfilment={fulfilment} />
            <PaymentSection
              methods={methods}
              value={paymentMethod}
              onChange={selectMethod}
              needsPricing={requestLineCount > 0 || fulfilment.mode === 'courier'}
            />
          </View>
        )}
      </ScrollContent>
      <FooterBar>
        {disabledReason ? (
          <AppText
            variant="secondary"
            tone="warning"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            accessibilityLiveRegion="polite">
            {disabledReason}
          </AppText>
        ) : (
          <>
            <ErrorBanner error={storeQuery.error ?? query.error} onRetry={refreshCart} />
            <AppText
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="-mb-1 -mt-1.5">
              {t('choices', {
                fulfilment: t(`terms:fulfilments.${fulfilment.mode}`),
                payment: t(`terms:paymentMethods.${paymentMethod}`),
              })}
            </AppText>
          </>
        )}
        <TotalActionRow
          lines={cart.lines}
          totalMinor={totals.totalMinor}
          isEstimate={isEstimate}
          action={action}
        />
      </FooterBar>
      {submission.refusal && (
        <RefusalSheet {...submission.refusal} onClose={submission.dismissRefusal} />
      )}
    </>
  );
}
