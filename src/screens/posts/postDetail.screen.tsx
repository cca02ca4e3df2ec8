import type {PostComment} from '@gallihaat/models/post';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type FlatList} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {AppText} from '../../components/AppText';
import {PaginatedList} from '../../components/PaginatedList';
import {PostCard} from '../../components/posts/PostCard';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {usePageItems} from '../../hooks/usePageItems';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetPostQuery, useListCommentsInfiniteQuery} from '../../services/postsApi';
import {CommentComposer} from './components/CommentComposer';
import {CommentRow} from './components/CommentRow';

export function PostDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PostDetail'>): React.JSX.Element {
  const {postId} = route.params;
  const {t} = useTranslation('posts');
  const postQuery = useGetPostQuery(postId);
  const commentsQuery = useListCommentsInfiniteQuery(postId);
  const comments = usePageItems(commentsQuery);
  const listRef = useRef<FlatList<PostComment>>(null);
  const sentCommentIdRef = useRef<string | null>(null);

  // A sent comment reaches the list with the next refetch, which changes the content size.
  function scrollToSentComment(_width: number, contentHeight: number): void {
    if (comments?.some(comment => comment.id === sentCommentIdRef.current)) {
      sentCommentIdRef.current = null;
      listRef.current?.scrollToOffset({offset: contentHeight});
    }
  }

  return (
    <Screen title={t('detail.title')}>
      <QueryView query={postQuery}>
        {post => (
          <KeyboardAvoidingView automaticOffset behavior="padding" style={StyleSheet.absoluteFill}>
            <PaginatedList
              ref={listRef}
              query={commentsQuery}
              keyExtractor={comment => comment.id}
              renderItem={({item}) => <CommentRow comment={item} />}
              onContentSizeChange={scrollToSentComment}
              ListHeaderComponent={
                <View className="gap-3">
                  <PostCard
                    post={post}
                    isExpanded
                    onRemoved={() => navigation.isFocused() && navigation.goBack()}
                  />
                  <SectionTitle title={t('comments.title')} />
                </View>
              }
              emptyState={<AppText tone="muted">{t('comments.empty')}</AppText>}
            />
            <CommentComposer
              postId={postId}
              onSent={comment => {
                sentCommentIdRef.current = comment.id;
              }}
            />
          </KeyboardAvoidingView>
        )}
      </QueryView>
    </Screen>
  );
}
