import {requestCodeSchema} from '@gallihaat/models/auth';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormTextField';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useRequestCodeMutation} from '../../../services/sessionApi';

interface PhoneFormProps {
  initialPhone: string;
  onCodeSent: (phone: string) => void;
}

export function PhoneForm({initialPhone, onCodeSent}: PhoneFormProps): React.JSX.Element {
  const {t} = useTranslation('auth');
  const form = useSchemaForm(requestCodeSchema, {phone: initialPhone.replace('+91', '')});
  const [requestCode, {error, isLoading}] = useRequestCodeMutation();

  const submitPhone = form.handleSubmit(async input => {
    const result = await requestCode(input);
    if (!result.error) {
      onCodeSent(input.phone);
    }
  });

  return (
    <Card>
      <AppText variant="title">{t('phone.title')}</AppText>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone.label')}
        hint={t('phone.hint')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={() => submitPhone()}
      />
      <ErrorBanner error={error} onRetry={submitPhone} />
      <AppButton label={t('phone.submit')} isLoading={isLoading} onPress={submitPhone} />
    </Card>
  );
}
