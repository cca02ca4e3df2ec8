import {MAX_PAGE_SIZE} from '@gallihaat/models/limits';
import type {Offer} from '@gallihaat/models/offer';
import type {Page} from '@gallihaat/models/pagination';
import type {CreateCommentInput, CreatePostInput, Post, PostComment} from '@gallihaat/models/post';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

/** A post can start or end an offer, which stores and quotes show too. */
const POST_WRITE_TAGS = ['Post', 'Store', 'Quote'] as const;

const postsApi = api.injectEndpoints({
  endpoints: build => ({
    listStorePosts: build.infiniteQuery<Page<Post>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(storeId => ({url: `/stores/${storeId}/posts`})),
      providesTags: ['Post'],
    }),
    getLatestStorePost: build.query<Post | null, string>({
      query: storeId => ({url: `/stores/${storeId}/posts`, params: {limit: 1}}),
      transformResponse: (page: Page<Post>) => page.items[0] ?? null,
      providesTags: ['Post'],
    }),
    listGroupPosts: build.infiniteQuery<Page<Post>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(groupId => ({url: `/groups/${groupId}/posts`})),
      providesTags: ['Post'],
    }),
    getPost: build.query<Post, string>({
      query: postId => ({url: `/posts/${postId}`}),
      providesTags: ['Post'],
    }),
    createPost: build.mutation<Post, CreatePostInput>({
      query: data => ({method: 'POST', url: '/posts', data}),
      invalidatesTags: POST_WRITE_TAGS,
    }),
    deletePost: build.mutation<void, string>({
      query: postId => ({method: 'DELETE', url: `/posts/${postId}`}),
      invalidatesTags: POST_WRITE_TAGS,
    }),
    endOffer: build.mutation<Offer, string>({
      query: offerId => ({method: 'POST', url: `/offers/${offerId}/end`, data: {}}),
      invalidatesTags: POST_WRITE_TAGS,
    }),
    listComments: build.infiniteQuery<Page<PostComment>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(postId => ({
        url: `/posts/${postId}/comments`,
        pageSize: MAX_PAGE_SIZE,
      })),
      providesTags: ['Comment'],
    }),
    createComment: build.mutation<PostComment, CreateCommentInput & {postId: string}>({
      query: ({postId, ...data}) => ({method: 'POST', url: `/posts/${postId}/comments`, data}),
      invalidatesTags: ['Comment', 'Post'],
    }),
    deleteComment: build.mutation<void, string>({
      query: commentId => ({method: 'DELETE', url: `/comments/${commentId}`}),
      invalidatesTags: ['Comment', 'Post'],
    }),
  }),
});

export const {
  useListStorePostsInfiniteQuery,
  useGetLatestStorePostQuery,
  useListGroupPostsInfiniteQuery,
  useGetPostQuery,
  useCreatePostMutation,
  useDeletePostMutation,
  useEndOfferMutation,
  useListCommentsInfiniteQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
} = postsApi;
