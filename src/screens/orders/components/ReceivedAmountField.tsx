import {amountFieldSchema, formatAmountInput, formatMoney} from '@gallihaat/models/money';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormAmountField} from '../../../components/FormTextField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

const receivedAmountSchema = z.object({paidMinor: amountFieldSchema});

type ReceivedAmountForm = UseFormReturn<{paidMinor: string}, unknown, {paidMinor: number}>;

/** The field starts empty when `initialMinor` is 0. */
export function useReceivedAmountForm(initialMinor: number): ReceivedAmountForm {
  return useSchemaForm(receivedAmountSchema, {
    paidMinor: initialMinor ? formatAmountInput(initialMinor) : '',
  });
}

interface ReceivedAmountFieldProps {
  form: ReceivedAmountForm;
  totalMinor: number;
}

export function ReceivedAmountField({
  form,
  totalMinor,
}: ReceivedAmountFieldProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  return (
    <FormAmountField
      control={form.control}
      name="paidMinor"
      label={t('receipt.amount')}
      hint={t('receipt.hint', {amount: formatMoney(totalMinor)})}
      selectTextOnFocus
    />
  );
}
