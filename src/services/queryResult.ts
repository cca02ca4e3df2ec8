import {isRefusal} from './requestFailure';

/** The part of an RTK Query hook's result that the query components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Cached data stays readable after a network failure, but not once the server refuses it. */
export function getDisplayableData<Data>(query: QueryResult<Data>): Data | undefined {
  return isRefusal(query.error) ? undefined : query.currentData;
}
