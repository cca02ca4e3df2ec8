import type {Customer} from '@gallihaat/models/customer';
import {formatAmountInput, optionalAmountFieldSchema} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppText} from '../../../components/AppText';
import {FormSheet} from '../../../components/FormSheet';
import {FormAmountField} from '../../../components/FormTextField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {getCustomerParams, useUpdateCustomerMutation} from '../../../services/ledgerApi';

const limitFormSchema = z.object({creditLimitMinor: optionalAmountFieldSchema});

interface CreditLimitSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function CreditLimitSheet({customer, onClose}: CreditLimitSheetProps): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'common']);
  const [updateCustomer, {isLoading, error}] = useUpdateCustomerMutation();
  const form = useSchemaForm(limitFormSchema, {
    creditLimitMinor: customer.creditLimitMinor ? formatAmountInput(customer.creditLimitMinor) : '',
  });

  const saveLimit = form.handleSubmit(async changes => {
    const result = await updateCustomer({...getCustomerParams(customer), changes});
    if (!result.error) {
      onClose();
    }
  });

  return (
    <FormSheet
      title={t('credit.limit')}
      isDirty={form.formState.isDirty}
      error={error}
      action={{label: t('common:save'), onPress: saveLimit, isLoading, requiresNetwork: true}}
      onClose={onClose}>
      <AppText>{t('credit.limitDescription')}</AppText>
      <FormAmountField
        control={form.control}
        name="creditLimitMinor"
        label={t('credit.limitField')}
        hint={t('credit.limitHint')}
        onSubmitEditing={() => saveLimit()}
      />
    </FormSheet>
  );
}
