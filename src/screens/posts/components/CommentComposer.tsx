import {createCommentSchema, type PostComment} from '@gallihaat/models/post';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {ComposerInput} from '../../../components/ComposerInput';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FieldError} from '../../../components/FieldError';
import {IconButton} from '../../../components/IconButton';
import {useIsOnline} from '../../../context/networkStatusContext';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {useReplayableRequest} from '../../../hooks/useReplayableRequest';
import {useCreateCommentMutation} from '../../../services/postsApi';

const commentFormSchema = createCommentSchema.pick({text: true});

interface CommentFormProps {
  draftKey: string;
  onSubmit: (fields: {text: string}) => Promise<void>;
}

function CommentForm({draftKey, onSubmit}: CommentFormProps): React.JSX.Element {
  const {t} = useTranslation('posts');
  const isOnline = useIsOnline();
  const {form} = useDraftForm(draftKey, commentFormSchema, {text: ''});
  const {field, fieldState} = useController({control: form.control, name: 'text'});

  return (
    <>
      <FieldError message={fieldState.error?.message} />
      <ComposerInput label={t('comments.write')} value={field.value} onChangeText={field.onChange}>
        <IconButton
          icon="send"
          label={t('comments.send')}
          isDisabled={!isOnline || field.value.trim() === ''}
          onPress={form.handleSubmit(onSubmit)}
        />
      </ComposerInput>
    </>
  );
}

interface CommentComposerProps {
  postId: string;
  onSent: (comment: PostComment) => void;
}

export function CommentComposer({postId, onSent}: CommentComposerProps): React.JSX.Element {
  const draftKey = `comment:${postId}`;
  const {t} = useTranslation(['posts', 'common']);
  const [createComment] = useCreateCommentMutation();
  const request = useReplayableRequest<{text: string}>(draftKey, async input => {
    onSent(await createComment({...input, postId}).unwrap());
  });

  return (
    <View className="gap-2 border-t border-border bg-surface px-4 py-2">
      <ErrorBanner error={request.error} />
      {request.pendingInput ? (
        <View className="flex-row items-center gap-3">
          <AppText numberOfLines={2} className="flex-1">
            {request.pendingInput.text}
          </AppText>
          <AppButton
            requiresNetwork
            variant="secondary"
            label={t(request.isSending ? 'comments.sending' : 'common:retry')}
            isLoading={request.isSending}
            onPress={request.resendRequest}
            className="max-w-[60%]"
          />
        </View>
      ) : (
        <CommentForm draftKey={draftKey} onSubmit={request.submitRequest} />
      )}
    </View>
  );
}
