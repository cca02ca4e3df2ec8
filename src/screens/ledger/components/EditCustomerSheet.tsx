import type {Customer} from '@gallihaat/models/customer';
import {formatPhone} from '@gallihaat/models/phone';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {getCustomerParams, useUpdateCustomerMutation} from '../../../services/ledgerApi';
import {customerFormSchema} from '../customerForm';

interface EditCustomerSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function EditCustomerSheet({customer, onClose}: EditCustomerSheetProps): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'common']);
  const [updateCustomer, {isLoading, error}] = useUpdateCustomerMutation();
  const form = useSchemaForm(customerFormSchema, {
    name: customer.name,
    phone: formatPhone(customer.phone ?? ''),
  });
  const isPhoneEditable = customer.buyerId === null;

  const saveCustomer = form.handleSubmit(async ({name, phone}) => {
    const changes = isPhoneEditable ? {name, phone} : {name};
    const result = await updateCustomer({...getCustomerParams(customer), changes});
    if (!result.error) {
      onClose();
    }
  });

  return (
    <FormSheet
      title={t('settings.edit')}
      isDirty={form.formState.isDirty}
      error={error}
      action={{label: t('common:save'), onPress: saveCustomer, isLoading, requiresNetwork: true}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('customerForm.name')}
        autoCapitalize="words"
      />
      {isPhoneEditable && (
        <FormTextField
          control={form.control}
          name="phone"
          label={t('customerForm.phone')}
          keyboardType="phone-pad"
        />
      )}
    </FormSheet>
  );
}
