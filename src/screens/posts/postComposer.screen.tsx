import type {Post} from '@gallihaat/models/post';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {PendingRequestView} from '../../components/PendingRequestView';
import {OfferSummary} from '../../components/posts/OfferSummary';
import {PostPhotoGrid} from '../../components/posts/PostPhotoGrid';
import {Screen} from '../../components/Screen';
import {usePlatformServices} from '../../context/platformContext';
import {useShowToast} from '../../context/toastContext';
import {useReplayableRequest} from '../../hooks/useReplayableRequest';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useCreatePostMutation} from '../../services/postsApi';
import {PostForm} from './components/PostForm';
import type {PostSubmission} from './usePostForm';

export function PostComposerScreen({
  navigation,
  route,
}: StackScreenProps<'PostComposer'>): React.JSX.Element {
  const initialGroupId = route.params.groupId ?? null;
  const draftKey = `post:${initialGroupId ?? 'storeFeed'}`;
  const {t} = useTranslation('posts');
  const {fileStorage} = usePlatformServices();
  const showToast = useShowToast();
  const [createPost] = useCreatePostMutation();

  function openFeed({groupId, storeId}: Post): void {
    if (groupId) {
      navigation.popTo('GroupDetail', {groupId});
    } else if (storeId) {
      navigation.popTo('StoreFeed', {storeId});
    }
  }

  const request = useReplayableRequest<PostSubmission>(draftKey, async ({photoFiles, ...input}) => {
    const post = await createPost(input).unwrap();
    photoFiles.forEach(file => fileStorage.deletePersistedFile(file));
    showToast({tone: 'success', message: t('composer.done')});
    // The user can leave the screen before a slow response arrives.
    if (navigation.isFocused()) {
      openFeed(post);
    }
  });
  const pendingPost = request.pendingInput;

  return (
    <Screen title={t('composer.title')}>
      {pendingPost ? (
        <PendingRequestView
          request={request}
          sendingLabel={t('composer.sending')}
          unconfirmedMessage={t('composer.unconfirmed')}>
          <Card>
            {pendingPost.text !== '' && <AppText>{pendingPost.text}</AppText>}
            <PostPhotoGrid photoUrls={pendingPost.photoUrls} />
            {pendingPost.offer && <OfferSummary offer={pendingPost.offer} />}
          </Card>
        </PendingRequestView>
      ) : (
        <PostForm
          draftKey={draftKey}
          initialGroupId={initialGroupId}
          refusal={request.error}
          onSubmit={request.submitRequest}
        />
      )}
    </Screen>
  );
}
