import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE} from '@gallihaat/models/limits';
import type {Page} from '@gallihaat/models/pagination';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {RootState} from '../features/reduxStore';
import {sendApiRequest} from './api';
import type {RequestFailure} from './requestFailure';

const MAX_REFETCH_ITEM_COUNT = 500;

/** Null requests the first page; axios omits a null query parameter. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
  // The default repeats the request of every loaded page, without a limit.
  refetchCachedPages: false,
};

interface ListRequest {
  url: string;
  params?: object;
  pageSize?: number;
}

type PageQuery<Item, ListArguments> = (
  input: {queryArg: ListArguments; pageParam: Cursor},
  queryApi: BaseQueryApi,
) => Promise<{data: Page<Item>} | {error: RequestFailure}>;

/** Whole pages that cover the cached items, up to MAX_REFETCH_ITEM_COUNT. */
function getFirstPageSize({getState, queryCacheKey = ''}: BaseQueryApi, pageSize: number): number {
  const {queries} = (getState() as RootState).api;
  const cachedList = queries[queryCacheKey]?.data as {pages: Page<unknown>[]} | undefined;
  const cachedItemCount = cachedList?.pages.flatMap(page => page.items).length ?? 0;
  const pageCount = Math.max(1, Math.ceil(cachedItemCount / pageSize));
  return Math.min(pageCount * pageSize, MAX_REFETCH_ITEM_COUNT);
}

/**
 * The `queryFn` of every list endpoint. A refetch replaces all pages with one enlarged first page,
 * which keeps the scroll position. Later items are dropped, and load again on scrolling.
 */
export function createPageQuery<Item, ListArguments>(
  buildRequest: (listArguments: ListArguments) => ListRequest,
): PageQuery<Item, ListArguments> {
  return async ({queryArg, pageParam}, queryApi) => {
    const {url, params, pageSize = DEFAULT_PAGE_SIZE} = buildRequest(queryArg);
    const page: Page<Item> = {items: [], nextCursor: pageParam};
    let remainingCount = pageParam === null ? getFirstPageSize(queryApi, pageSize) : pageSize;
    do {
      const limit = Math.min(remainingCount, MAX_PAGE_SIZE);
      const request = {url, params: {...params, cursor: page.nextCursor, limit}};
      const result = await sendApiRequest<Page<Item>>(request, queryApi);
      if ('error' in result) {
        return result;
      }
      page.items.push(...result.data.items);
      page.nextCursor = result.data.nextCursor;
      remainingCount -= limit;
    } while (remainingCount > 0 && page.nextCursor !== null);
    return {data: page};
  };
}
