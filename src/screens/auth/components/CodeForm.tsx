import {verifyCodeSchema} from '@gallihaat/models/auth';
import {formatPhone} from '@gallihaat/models/phone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormTextField} from '../../../components/FormTextField';
import {startSession} from '../../../features/sessionThunks';
import {useAppDispatch} from '../../../hooks/reduxHooks';
import {useBackButton} from '../../../hooks/useBackButton';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useVerifyCodeMutation} from '../../../services/sessionApi';
import {ResendButton} from './ResendButton';

interface CodeFormProps {
  phone: string;
  onChangePhone: () => void;
}

export function CodeForm({phone, onChangePhone}: CodeFormProps): React.JSX.Element {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const form = useSchemaForm(verifyCodeSchema, {phone, code: ''});
  const [verifyCode, {error}] = useVerifyCodeMutation();
  useBackButton(onChangePhone);

  const submitCode = form.handleSubmit(async input => {
    const {data} = await verifyCode(input);
    if (data) {
      await dispatch(startSession(data)).catch(showErrorToast);
    }
  });

  return (
    <Card>
      <AppText variant="title">{t('code.title')}</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint', {phone: formatPhone(phone)})}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
      <ErrorBanner error={error} onRetry={submitCode} />
      <AppButton
        label={t('code.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submitCode}
      />
      <View className="flex-row flex-wrap justify-center">
        <AppButton variant="text" label={t('code.changePhone')} onPress={onChangePhone} />
        <ResendButton phone={phone} />
      </View>
    </Card>
  );
}
