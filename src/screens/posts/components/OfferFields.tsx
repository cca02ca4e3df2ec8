import {getCalendarDate} from '@gallihaat/models/calendar';
import type {CreateOfferInput} from '@gallihaat/models/offer';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DateField} from '../../../components/DateField';
import {FormAmountField, FormTextField} from '../../../components/FormTextField';
import {OfferSummary} from '../../../components/posts/OfferSummary';
import {offerFormSchema, type PostFormControl} from '../postFormSchema';

function canMakeOrderFree({kind, value, minOrderMinor}: CreateOfferInput): boolean {
  return kind === 'percent' ? value === 100 : value >= minOrderMinor;
}

export function OfferFields({control}: {control: PostFormControl}): React.JSX.Element {
  const {t} = useTranslation('posts');
  const values = useWatch({control, name: 'offer'});
  const {field: lastDate, fieldState} = useController({control, name: 'offer.lastDate'});
  const offer = offerFormSchema.safeParse(values).data;

  return (
    <Card>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="offer.value"
          label={t('offer.value')}
          prefix={values.kind === 'flat' ? '₹' : undefined}
          trailing={
            values.kind === 'percent' && (
              <AppText variant="heading" tone="muted">
                %
              </AppText>
            )
          }
          keyboardType={values.kind === 'flat' ? 'decimal-pad' : 'number-pad'}
          className="flex-1"
        />
        <FormAmountField
          control={control}
          name="offer.minOrder"
          label={t('offer.minOrder')}
          placeholder="0"
          className="flex-1"
        />
      </View>
      <DateField
        label={t('offer.lastDate')}
        value={lastDate.value}
        minimumDate={getCalendarDate(new Date().toISOString())}
        errorMessage={fieldState.error?.message}
        hint={t('offer.scope')}
        onChange={lastDate.onChange}
      />
      {offer && <OfferSummary offer={offer} />}
      {offer && canMakeOrderFree(offer) && (
        <AlertBanner tone="warning" message={t('offer.freeOrderWarning')} />
      )}
    </Card>
  );
}
