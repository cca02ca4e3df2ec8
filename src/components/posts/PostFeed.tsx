import type {Post} from '@gallihaat/models/post';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingActionButton} from '../FloatingActionButton';
import {PaginatedList, type PaginatedQuery} from '../PaginatedList';
import {PostCard} from './PostCard';

// A post is tall, and each of its photos starts a download when it mounts.
const INITIAL_POST_COUNT = 4;

interface PostFeedProps {
  query: PaginatedQuery<Post>;
  header: ReactElement | null;
  emptyState: ReactElement;
  /** Refetches the data of `header` when the user refreshes the feed. */
  onRefreshHeader: () => unknown;
  /** Shows the floating button. */
  onCompose?: () => void;
}

export function PostFeed({
  query,
  header,
  emptyState,
  onRefreshHeader,
  onCompose,
}: PostFeedProps): React.JSX.Element {
  const {t} = useTranslation('posts');
  return (
    <>
      <PaginatedList
        query={{...query, refetch: () => Promise.all([query.refetch(), onRefreshHeader()])}}
        keyExtractor={post => post.id}
        renderItem={({item}) => <PostCard post={item} />}
        initialNumToRender={INITIAL_POST_COUNT}
        ListHeaderComponent={header}
        emptyState={emptyState}
        hasFloatingControl={onCompose !== undefined}
      />
      {onCompose && (
        <FloatingActionButton
          icon="pencil-outline"
          label={t('composer.title')}
          onPress={onCompose}
        />
      )}
    </>
  );
}
