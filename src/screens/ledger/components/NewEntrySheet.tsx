import type {Customer} from '@gallihaat/models/customer';
import {getSignedAmount} from '@gallihaat/models/ledger';
import {amountFieldSchema, parseAmount} from '@gallihaat/models/money';
import {noteSchema} from '@gallihaat/models/text';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../../components/AppText';
import {FormTextField} from '../../../components/FormTextField';
import {useErrorAnnouncement} from '../../../hooks/useErrorAnnouncement';
import {useLedgerLabels} from '../../../hooks/useLedgerLabels';
import {useLedgerWriteForm} from '../../../hooks/useLedgerWrite';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {getCustomerParams, getCustomerPath} from '../../../services/ledgerApi';
import {DIRECTION_TONES} from '../balanceDisplay';
import {applyKeypadKey, formatKeypadText, type KeypadKey} from '../keypadInput';
import {AmountKeypad} from './AmountKeypad';
import {LedgerWriteSheet} from './LedgerWriteSheet';

export type NewEntryType = 'credit' | 'payment';

const entryFormSchema = z.object({amountMinor: amountFieldSchema, note: noteSchema});

interface NewEntrySheetProps {
  customer: Customer;
  type: NewEntryType;
  onClose: () => void;
}

export function NewEntrySheet({customer, type, onClose}: NewEntrySheetProps): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'common']);
  const {formatBalance} = useLedgerLabels();
  const {writeId, submitWrite, isSubmitting, refusal} = useLedgerWriteForm();
  const form = useSchemaForm(entryFormSchema, {amountMinor: '', note: ''});
  const {clearErrors, getValues, setValue} = form;

  const direction = type === 'credit' ? 'increase' : 'decrease';
  const amountText = form.watch('amountMinor');
  const amountError = form.formState.errors.amountMinor?.message;
  const newBalanceMinor =
    customer.balanceMinor + getSignedAmount({direction, amountMinor: parseAmount(amountText) ?? 0});

  useErrorAnnouncement(amountError);

  const pressKey = useCallback(
    (key: KeypadKey) => {
      Keyboard.dismiss();
      clearErrors('amountMinor');
      setValue('amountMinor', applyKeypadKey(getValues('amountMinor'), key), {shouldDirty: true});
    },
    [clearErrors, getValues, setValue],
  );

  const saveEntry = form.handleSubmit(async ({amountMinor, note}) => {
    const outcome = await submitWrite({
      url: `${getCustomerPath(getCustomerParams(customer))}/ledger-entries`,
      data: {id: writeId, type, amountMinor, note},
      customerName: customer.name,
      amountMinor,
    });
    if (outcome !== 'refused') {
      onClose();
    }
  });

  return (
    <LedgerWriteSheet
      title={t(`newEntry.${type}`)}
      isDirty={form.formState.isDirty}
      error={refusal}
      action={{label: t('common:save'), onPress: saveEntry, isLoading: isSubmitting}}
      onClose={onClose}>
      <View aria-live="polite" className="items-center">
        <AppText variant="total" tone={amountText ? DIRECTION_TONES[direction] : 'muted'}>
          {formatKeypadText(amountText)}
        </AppText>
        <AppText variant="secondary" tone={amountError ? 'danger' : 'muted'}>
          {amountError ?? t('newEntry.newBalance', {balance: formatBalance(newBalanceMinor)})}
        </AppText>
      </View>
      <FormTextField
        control={form.control}
        name="note"
        label={t('newEntry.note')}
        placeholder={t('newEntry.notePlaceholder')}
        returnKeyType="done"
      />
      <AmountKeypad onKeyPress={pressKey} />
    </LedgerWriteSheet>
  );
}
