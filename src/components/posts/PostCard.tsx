import type {Post} from '@gallihaat/models/post';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentUser} from '../../context/currentUserContext';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {ContentHeader} from './ContentHeader';
import {OfferSummary} from './OfferSummary';
import {PostPhotoGrid} from './PostPhotoGrid';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

function isLongText(text: string): boolean {
  return text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

interface PostCardProps {
  post: Post;
  /** Shows the whole text and no link to the comments. */
  isExpanded?: boolean;
  onRemoved?: () => void;
}

export const PostCard = memo(function PostCardContent({
  post,
  isExpanded = false,
  onRemoved,
}: PostCardProps): React.JSX.Element {
  const {t} = useTranslation('posts');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {offer, commentCount} = post;
  const isCollapsed = !isExpanded && isLongText(post.text);
  const openPost = (): void => navigation.navigate('PostDetail', {postId: post.id});

  return (
    <Card className="">
      <View className="gap-2 px-4 pb-3 pt-2">
        <View className="flex-row items-center gap-3">
          {post.storeId ? (
            <IconTile icon="storefront-outline" />
          ) : (
            <Avatar name={post.authorName} />
          )}
          <ContentHeader targetType="post" content={post} onRemoved={onRemoved} />
        </View>
        {post.text !== '' && (
          <AppText
            selectable={isExpanded}
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
            {post.text}
          </AppText>
        )}
        {isCollapsed && (
          <AppButton
            variant="text"
            label={t('readMore')}
            onPress={openPost}
            className="-my-2 -ml-3 self-start"
          />
        )}
        <PostPhotoGrid photoUrls={post.photoUrls} />
        {offer && (
          <OfferSummary offer={offer} hasEnded={!offer.active}>
            {offer.active && offer.storeId !== user.storeId && (
              <AppButton
                label={t('offer.shop')}
                onPress={() => navigation.navigate('Storefront', {storeId: offer.storeId})}
              />
            )}
          </OfferSummary>
        )}
      </View>
      {!isExpanded && (
        <View className="border-t border-border">
          <AppButton
            variant="text"
            icon="comment-outline"
            label={
              commentCount > 0 ? t('comments.count', {count: commentCount}) : t('comments.write')
            }
            onPress={openPost}
          />
        </View>
      )}
    </Card>
  );
});
