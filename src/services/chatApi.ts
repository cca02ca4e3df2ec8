import type {
  Message,
  ProposalAction,
  SendReminderInput,
  Thread,
  ThreadKey,
} from '@gallihaat/models/chat';
import type {Page} from '@gallihaat/models/pagination';
import type {Role} from '@gallihaat/models/primitives';
import {api} from './api';
import {
  appendOlderPage,
  createHistory,
  mergeHistories,
  replaceMessage,
  type MessageHistory,
} from './messageHistory';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

const MESSAGE_PAGE_SIZE = 40;

export const THREAD_LIST_TAG = {type: 'Thread', id: 'LIST'} as const;

export const chatApi = api.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery<Page<Thread>, Role, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(role => ({url: '/threads', params: {role}})),
      providesTags: [THREAD_LIST_TAG],
    }),
    // The request is idempotent, and as a query its result stays readable offline.
    openThread: build.query<Thread, ThreadKey>({
      query: data => ({method: 'POST', url: '/threads', data}),
      providesTags: ['Thread', 'Block'],
    }),
    getThread: build.query<Thread, string>({
      query: threadId => ({url: `/threads/${encodeURIComponent(threadId)}`}),
    }),
    getMessageHistory: build.query<MessageHistory, string>({
      query: threadId => ({
        url: `/threads/${threadId}/messages`,
        params: {limit: MESSAGE_PAGE_SIZE},
      }),
      transformResponse: createHistory,
      merge: mergeHistories,
      providesTags: (_history, _error, threadId) => [{type: 'Message', id: threadId}],
    }),
    loadOlderMessages: build.mutation<Page<Message>, {threadId: string; cursor: string}>({
      query: ({threadId, cursor}) => ({
        url: `/threads/${threadId}/messages`,
        params: {limit: MESSAGE_PAGE_SIZE, cursor},
      }),
      onQueryStarted: async ({threadId, cursor}, {dispatch, queryFulfilled}) => {
        // The caller shows a failure.
        const result = await queryFulfilled.catch(() => null);
        dispatch(
          // A refetch during the request can move nextCursor, and the page then adjoins nothing.
          chatApi.util.updateQueryData('getMessageHistory', threadId, history =>
            result && history.nextCursor === cursor
              ? appendOlderPage(history, result.data)
              : history,
          ),
        );
      },
    }),
    markThreadRead: build.mutation<void, {threadId: string; sequenceNumber: number}>({
      query: ({threadId, ...data}) => ({method: 'POST', url: `/threads/${threadId}/read`, data}),
      invalidatesTags: [THREAD_LIST_TAG, 'Badge'],
    }),
    answerProposal: build.mutation<Message, {messageId: string; action: ProposalAction}>({
      query: ({messageId, ...data}) => ({method: 'POST', url: `/proposals/${messageId}`, data}),
      onQueryStarted: async (_input, {dispatch, queryFulfilled}) => {
        const proposal = (await queryFulfilled.catch(() => null))?.data;
        if (proposal) {
          dispatch(
            chatApi.util.updateQueryData('getMessageHistory', proposal.threadId, history =>
              replaceMessage(history, proposal),
            ),
          );
        }
      },
      invalidatesTags: ['Message', 'Item', 'Quote'],
    }),
    sendReminder: build.mutation<Thread, SendReminderInput>({
      query: data => ({method: 'POST', url: '/reminders', data}),
      invalidatesTags: [THREAD_LIST_TAG, 'Message'],
    }),
  }),
});

export const {
  useAnswerProposalMutation,
  useGetMessageHistoryQuery,
  useListThreadsInfiniteQuery,
  useLoadOlderMessagesMutation,
  useOpenThreadQuery,
  useSendReminderMutation,
} = chatApi;
