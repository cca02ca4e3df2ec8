import {isCourierOrder} from '@gallihaat/models/order';
import {COURIER_NAMES, courierNameSchema, trackingRefSchema} from '@gallihaat/models/orderRequests';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SelectField} from '../../../components/SelectField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useOrderAction} from '../useOrderAction';
import {AddressRow} from './ContactCard';
import type {OrderSheetProps} from './SheetButton';

const courierFormSchema = z.object({
  courierName: courierNameSchema,
  trackingRef: trackingRefSchema,
});

export function DispatchSheet({order, onClose}: OrderSheetProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const [method, setMethod] = useState(isCourierOrder(order) ? 'courier' : 'own');
  const {control, formState, handleSubmit} = useSchemaForm(courierFormSchema, {trackingRef: ''});
  const courier = useController({control, name: 'courierName'});
  const {sendAction, error, isLoading} = useOrderAction(order, onClose);

  const submitDispatch =
    method === 'courier'
      ? handleSubmit(output => sendAction({action: 'dispatch', ...output}))
      : () => sendAction({action: 'dispatch'});

  return (
    <FormSheet
      title={t('actions.dispatch')}
      action={{
        label: t('dispatch.submit'),
        isLoading,
        requiresNetwork: true,
        onPress: submitDispatch,
      }}
      error={error}
      isDirty={formState.dirtyFields.trackingRef === true}
      onClose={onClose}>
      <AddressRow order={order} />
      <SegmentedControl
        label={t('dispatch.method')}
        options={[
          {value: 'own', label: t('dispatch.own'), icon: 'moped-outline'},
          {value: 'courier', label: t('dispatch.courier'), icon: 'truck-outline'},
        ]}
        value={method}
        onChange={setMethod}
      />
      {method === 'courier' && (
        <>
          <SelectField
            label={t('dispatch.courierName')}
            options={COURIER_NAMES.map(name => ({value: name, label: name}))}
            value={courier.field.value}
            onChange={courier.field.onChange}
            errorMessage={courier.fieldState.error?.message}
          />
          <FormTextField
            control={control}
            name="trackingRef"
            label={t('dispatch.trackingRef')}
            hint={t('dispatch.trackingHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </FormSheet>
  );
}
