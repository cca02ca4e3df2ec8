import {amountFieldSchema, formatMoney} from '@gallihaat/models/money';
import type {OrderDetail} from '@gallihaat/models/order';
import {findPaymentRefusal, getAmountDueMinor} from '@gallihaat/models/orderPayment';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountRow} from '../../../components/AmountRow';
import {AppText} from '../../../components/AppText';
import {FormSheet} from '../../../components/FormSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SwitchRow} from '../../../components/SwitchRow';
import {useOrderAction} from '../useOrderAction';
import {PaidAmount} from './PaymentAmounts';
import {ReceivedAmountField, useReceivedAmountForm} from './ReceivedAmountField';
import type {OrderSheetProps} from './SheetButton';

type PaidShare = 'full' | 'part' | 'none';

/** `order` as it will be once completed. Without `paidMinor`, its payment stays as it is. */
function previewCompletion(order: OrderDetail, paidMinor: number | undefined): OrderDetail {
  const completedOrder: OrderDetail = {...order, state: 'completed'};
  return paidMinor ? {...completedOrder, paymentStatus: 'confirmed', paidMinor} : completedOrder;
}

/** Completion, the payment and the khata entry go in one request, so all or none of them apply. */
export function CompletionSheet({order, onClose}: OrderSheetProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const [paidShare, setPaidShare] = useState<PaidShare>('full');
  const [isLedgerChosen, setIsLedgerChosen] = useState(true);
  const form = useReceivedAmountForm(order.paidMinor);
  const amountText = useWatch({control: form.control, name: 'paidMinor'});
  const {sendAction, error, isLoading} = useOrderAction(order, onClose);

  const paidMinor = {
    // A claim above the total is confirmed whole, so that the excess shows as a refund due.
    full: Math.max(order.totalMinor, order.paidMinor),
    part: amountFieldSchema.safeParse(amountText).data,
    none: undefined,
  }[paidShare];
  const completedOrder = previewCompletion(order, paidMinor);
  const canChargeToLedger = !findPaymentRefusal(completedOrder, 'charge_to_ledger');

  function sendCompletion(): Promise<void> {
    const shouldChargeToLedger = canChargeToLedger && isLedgerChosen;
    return sendAction({action: 'complete', paidMinor, shouldChargeToLedger});
  }

  return (
    <FormSheet
      title={t('actions.complete')}
      action={{
        label: t('actions.complete'),
        isLoading,
        requiresNetwork: true,
        onPress: paidShare === 'part' ? form.handleSubmit(sendCompletion) : sendCompletion,
      }}
      error={error}
      isDirty={form.formState.isDirty}
      onClose={onClose}>
      <AmountRow isEmphasized label={t('totals.total')} amountMinor={order.totalMinor} />
      <PaidAmount order={order} />
      <AppText variant="strong">{t('completion.question')}</AppText>
      <SegmentedControl<PaidShare>
        label={t('completion.question')}
        options={[
          {value: 'full', label: t('completion.full')},
          {value: 'part', label: t('completion.part')},
          {value: 'none', label: t(`completion.none.${order.paymentStatus}`)},
        ]}
        value={paidShare}
        onChange={setPaidShare}
      />
      {paidShare === 'part' && <ReceivedAmountField form={form} totalMinor={order.totalMinor} />}
      {canChargeToLedger && (
        <SwitchRow
          icon="notebook-outline"
          label={t('actions.charge_to_ledger', {
            amount: formatMoney(getAmountDueMinor(completedOrder)),
          })}
          description={t(isLedgerChosen ? 'completion.ledgerOn' : 'completion.ledgerOff')}
          value={isLedgerChosen}
          onChange={setIsLedgerChosen}
        />
      )}
    </FormSheet>
  );
}
