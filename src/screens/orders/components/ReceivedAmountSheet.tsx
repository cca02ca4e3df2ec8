import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import {useOrderAction} from '../useOrderAction';
import {PaidAmount} from './PaymentAmounts';
import {ReceivedAmountField, useReceivedAmountForm} from './ReceivedAmountField';
import type {OrderSheetProps} from './SheetButton';

/** The seller records, or corrects, everything received for the order. */
export function ReceivedAmountSheet({order, onClose}: OrderSheetProps): React.JSX.Element {
  const {t} = useTranslation(['orders', 'common']);
  const form = useReceivedAmountForm(order.paidMinor || order.totalMinor);
  const {sendAction, error, isLoading} = useOrderAction(order, onClose);
  const submitAmount = form.handleSubmit(output => sendAction({action: 'confirm', ...output}));

  return (
    <FormSheet
      title={t('actions.recordPayment')}
      action={{label: t('common:save'), isLoading, requiresNetwork: true, onPress: submitAmount}}
      error={error}
      isDirty={form.formState.isDirty}
      onClose={onClose}>
      <PaidAmount order={order} />
      <ReceivedAmountField form={form} totalMinor={order.totalMinor} />
    </FormSheet>
  );
}
