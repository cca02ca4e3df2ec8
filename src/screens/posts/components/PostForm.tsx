import {MAX_POST_LENGTH} from '@gallihaat/models/limits';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {DiscardChangesSheet} from '../../../components/DiscardChangesSheet';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FooterBar} from '../../../components/FooterBar';
import {FormTextField} from '../../../components/FormTextField';
import {ProgressBar} from '../../../components/ProgressBar';
import {ScrollContent} from '../../../components/ScrollContent';
import {useCurrentUser} from '../../../context/currentUserContext';
import {usePostForm, type PostFormOptions} from '../usePostForm';
import {OfferFields} from './OfferFields';
import {PostPhotosField} from './PostPhotosField';
import {PostTargetField} from './PostTargetField';
import {PostTypeTiles} from './PostTypeTiles';

export function PostForm(options: PostFormOptions): React.JSX.Element {
  const {t} = useTranslation(['posts', 'common']);
  const {storeId} = useCurrentUser();
  const {control, hasContent, submitForm, discardForm, isSubmitting, uploadProgress, uploadError} =
    usePostForm(options);
  const [text, offerKind] = useWatch({control, name: ['text', 'offer.kind']});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitPost(): void {
    Keyboard.dismiss();
    submitForm();
  }

  return (
    <>
      <ScrollContent>
        {/* An edit during the uploads would be missing from the post. */}
        <View
          collapsable={false}
          className={`gap-3 ${isSubmitting ? 'pointer-events-none opacity-60' : ''}`}>
          <PostTargetField control={control} />
          {storeId !== null && <PostTypeTiles control={control} />}
          {offerKind !== 'none' && <OfferFields control={control} />}
          <FormTextField
            control={control}
            name="text"
            multiline
            label={t('composer.text')}
            placeholder={t(
              offerKind === 'none' ? 'composer.placeholder' : 'composer.offerPlaceholder',
            )}
            hint={`${text.length} / ${MAX_POST_LENGTH}`}
          />
          <PostPhotosField control={control} />
          {hasContent && (
            <AppButton
              variant="text"
              icon="trash-can-outline"
              label={t('composer.discard')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )}
        </View>
      </ScrollContent>
      <FooterBar>
        {uploadProgress !== null && (
          <ProgressBar label={t('common:photo.uploading')} fraction={uploadProgress} />
        )}
        {!isSubmitting && (
          <ErrorBanner error={uploadError ?? options.refusal} onRetry={submitPost} />
        )}
        <AppButton
          requiresNetwork
          icon="send"
          label={t('composer.submit')}
          isLoading={isSubmitting}
          onPress={submitPost}
        />
      </FooterBar>
      {isConfirmingDiscard && (
        <DiscardChangesSheet
          onDiscard={discardForm}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
