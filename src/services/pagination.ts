import type {Page} from '@gallihaat/models/pagination';

/** Null requests the first page; axios omits a null query parameter. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
