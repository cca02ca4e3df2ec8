import {getSignedAmount, type LedgerDirection} from '@gallihaat/models/ledger';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormAmountField, FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useOwnStoreId} from '../../../context/currentUserContext';
import {useLedgerWriteForm} from '../../../hooks/useLedgerWrite';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {newCustomerFormSchema} from '../customerForm';
import {LedgerWriteSheet} from './LedgerWriteSheet';

export function NewCustomerSheet({onClose}: {onClose: () => void}): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'common']);
  const navigation = useNavigation();
  const storeId = useOwnStoreId();
  const {writeId, submitWrite, isSubmitting, refusal} = useLedgerWriteForm();
  const form = useSchemaForm(newCustomerFormSchema, {name: '', phone: '', openingAmountMinor: ''});
  const [direction, setDirection] = useState<LedgerDirection>('increase');

  const saveCustomer = form.handleSubmit(async ({name, phone, openingAmountMinor: amountMinor}) => {
    const openingBalanceMinor = getSignedAmount({direction, amountMinor});
    const outcome = await submitWrite({
      url: `/stores/${storeId}/customers`,
      data: {id: writeId, name, phone, openingBalanceMinor},
      customerName: name,
      amountMinor,
    });
    if (outcome !== 'refused') {
      onClose();
    }
    if (outcome === 'saved' && navigation.isFocused()) {
      navigation.navigate('CustomerLedger', {customerId: writeId});
    }
  });

  return (
    <LedgerWriteSheet
      title={t('customers.add')}
      isDirty={form.formState.isDirty}
      error={refusal}
      action={{label: t('common:save'), onPress: saveCustomer, isLoading: isSubmitting}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('customerForm.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('customerForm.phone')}
        keyboardType="phone-pad"
      />
      <FormAmountField
        control={form.control}
        name="openingAmountMinor"
        label={t('customerForm.openingBalance')}
        hint={t('customerForm.openingBalanceHint')}
      />
      <SegmentedControl<LedgerDirection>
        label={t('customerForm.openingDirection')}
        options={[
          {value: 'increase', label: t('customerForm.increase')},
          {value: 'decrease', label: t('customerForm.decrease')},
        ]}
        value={direction}
        onChange={setDirection}
      />
    </LedgerWriteSheet>
  );
}
