import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FooterBar} from '../../../components/FooterBar';
import {ProgressBar} from '../../../components/ProgressBar';
import type {StoreForm} from '../useStoreForm';

interface StoreFormFooterProps {
  storeForm: StoreForm;
  label: string;
  saveError: unknown;
}

export function StoreFormFooter({
  storeForm: {submitForm, isSubmitting, uploadProgress, uploadError},
  label,
  saveError,
}: StoreFormFooterProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <FooterBar>
      {uploadProgress !== null && (
        <ProgressBar label={t('photo.uploading')} fraction={uploadProgress} />
      )}
      {!isSubmitting && <ErrorBanner error={uploadError ?? saveError} onRetry={submitForm} />}
      <AppButton requiresNetwork label={label} isLoading={isSubmitting} onPress={submitForm} />
    </FooterBar>
  );
}
