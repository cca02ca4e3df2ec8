import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormTextField';
import {PhotoField} from '../../../components/PhotoField';
import {SectionTitle} from '../../../components/SectionTitle';
import {SelectField} from '../../../components/SelectField';
import {SwitchRow} from '../../../components/SwitchRow';
import {useStoreCategoryOptions} from '../../../hooks/useStoreCategoryOptions';
import type {StoreFormControl} from '../useStoreForm';
import {OpeningHoursField} from './OpeningHoursField';
import {StoreLocationFields} from './StoreLocationFields';

interface StoreFormFieldsProps {
  control: StoreFormControl;
  hasCourierSwitch?: boolean;
}

export function StoreFormFields({
  control,
  hasCourierSwitch = false,
}: StoreFormFieldsProps): React.JSX.Element {
  const {t} = useTranslation('stores');
  const categoryOptions = useStoreCategoryOptions();

  return (
    <>
      <SectionTitle title={t('sections.identity')} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('fields.nameExample')}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="category"
          render={({field: {value, onChange}}) => (
            <SelectField
              label={t('fields.category')}
              options={categoryOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="photo"
          render={({field: {value, onChange}}) => (
            <PhotoField label={t('fields.photo')} value={value} onChange={onChange} />
          )}
        />
      </Card>

      <SectionTitle title={t('sections.location')} />
      <Card>
        <StoreLocationFields control={control} />
        {hasCourierSwitch && (
          <Controller
            control={control}
            name="shipsByCourier"
            render={({field: {value, onChange}}) => (
              <SwitchRow
                icon="truck-outline"
                label={t('fields.courier')}
                description={t('fields.courierHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
      </Card>

      <SectionTitle title={t('sections.hours')} />
      <Card>
        <Controller
          control={control}
          name="hours"
          render={({field: {value, onChange}}) => (
            <OpeningHoursField value={value} onChange={onChange} />
          )}
        />
      </Card>

      <SectionTitle title={t('sections.payments')} />
      <Card>
        <FormTextField
          control={control}
          name="upiId"
          label={t('fields.upiId')}
          hint={t('fields.upiIdHint')}
          placeholder={t('fields.upiIdExample')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="creditAllowed"
          render={({field: {value, onChange}}) => (
            <SwitchRow
              icon="notebook-outline"
              label={t('fields.credit')}
              description={t('fields.creditHint')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
    </>
  );
}
