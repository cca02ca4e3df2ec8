import {isCourierOrder} from '@gallihaat/models/order';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AmountRow} from '../../../components/AmountRow';
import {FormSheet} from '../../../components/FormSheet';
import {FormAmountField} from '../../../components/FormTextField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {buildPricingFields, previewTotal, pricingFormSchema} from '../pricingForm';
import {useOrderAction} from '../useOrderAction';
import {PricingLine, type PricingControl} from './PricingLine';
import type {OrderSheetProps} from './SheetButton';

function TotalPreview({control}: {control: PricingControl}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const totalMinor = useWatch({control, compute: previewTotal});
  return <AmountRow isEmphasized label={t('pricing.totalBeforeOffers')} amountMinor={totalMinor} />;
}

export function PricingSheet({order, onClose}: OrderSheetProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {control, formState, handleSubmit} = useSchemaForm(
    pricingFormSchema,
    buildPricingFields(order),
  );
  const {sendAction, error, isLoading} = useOrderAction(order, onClose);
  const submitPrices = handleSubmit(output => sendAction({action: 'set_prices', ...output}));
  const linesMessage = formState.errors.lines?.root?.message;

  return (
    <FormSheet
      title={t('actions.set_prices')}
      action={{label: t('pricing.submit'), isLoading, requiresNetwork: true, onPress: submitPrices}}
      error={error}
      isDirty={formState.isDirty}
      onClose={onClose}>
      {order.lines.map((line, lineIndex) => (
        <PricingLine key={line.id} control={control} line={line} lineIndex={lineIndex} />
      ))}
      {linesMessage ? <AlertBanner tone="danger" message={linesMessage} /> : null}
      {isCourierOrder(order) && (
        <FormAmountField
          control={control}
          name="deliveryFeeMinor"
          label={t('totals.deliveryFee')}
          hint={t('pricing.deliveryFeeHint', {pincode: order.pincode})}
        />
      )}
      <TotalPreview control={control} />
    </FormSheet>
  );
}
