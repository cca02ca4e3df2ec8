import type {CustomerParams, CustomPrice} from '@gallihaat/models/customer';
import {amountFieldSchema, formatAmountInput} from '@gallihaat/models/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormSheet} from '../../../components/FormSheet';
import {FormAmountField} from '../../../components/FormTextField';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useDeleteCustomPriceMutation, useSetCustomPriceMutation} from '../../../services/ledgerApi';

/** `priceMinor` is missing while the item has no custom price. */
type PricedItem = Pick<CustomPrice, 'storeItemId' | 'name' | 'unit' | 'listPriceMinor'> & {
  priceMinor?: number;
};

const priceFormSchema = z.object({priceMinor: amountFieldSchema});

interface CustomPriceSheetProps {
  customerParams: CustomerParams;
  item: PricedItem;
  onSaved: () => void;
  onClose: () => void;
}

export function CustomPriceSheet({
  customerParams,
  item,
  onSaved,
  onClose,
}: CustomPriceSheetProps): React.JSX.Element {
  const {t} = useTranslation(['ledger', 'common', 'terms']);
  const {formatUnitPrice} = useFormatters();
  const [setCustomPrice, saveState] = useSetCustomPriceMutation();
  const [deleteCustomPrice, deleteState] = useDeleteCustomPriceMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useSchemaForm(priceFormSchema, {
    priceMinor: item.priceMinor ? formatAmountInput(item.priceMinor) : '',
  });
  const params = {...customerParams, itemId: item.storeItemId};
  const listPrice = formatUnitPrice(item.listPriceMinor, item.unit);

  const savePrice = form.handleSubmit(async ({priceMinor}) => {
    const result = await setCustomPrice({...params, priceMinor});
    if (!result.error) {
      onSaved();
    }
  });

  async function removePrice(): Promise<void> {
    const result = await deleteCustomPrice(params);
    if (!result.error) {
      onSaved();
    }
  }

  return (
    <FormSheet
      title={item.name}
      isDirty={form.formState.isDirty}
      error={saveState.error}
      action={{
        label: t('common:save'),
        onPress: savePrice,
        isLoading: saveState.isLoading,
        requiresNetwork: true,
      }}
      onClose={onClose}>
      <FormAmountField
        control={form.control}
        name="priceMinor"
        label={t('prices.field', {unit: t(`terms:units.${item.unit}`)})}
        hint={t('prices.listPrice', {price: listPrice})}
        selectTextOnFocus
        onSubmitEditing={() => savePrice()}
      />
      {item.priceMinor !== undefined && (
        <AppButton
          variant="danger"
          icon="tag-off-outline"
          label={t('prices.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('prices.remove')}
          message={t('prices.removeMessage', {price: listPrice})}
          error={deleteState.error}
          action={{
            label: t('prices.removeConfirm'),
            onPress: removePrice,
            isLoading: deleteState.isLoading,
            requiresNetwork: true,
          }}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormSheet>
  );
}
